export { TextListScreen as default } from '@/features/library/texts/text-list-screen';
