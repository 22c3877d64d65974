export { ReaderScreen as default } from '@/features/library/reader/reader-screen';
