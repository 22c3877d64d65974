export { LibraryScreen as default } from '@/features/library/home/library-screen';
