export { KidsScreen as default } from '@/features/library/kids/kids-screen';
