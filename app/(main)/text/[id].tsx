export { ChapterListScreen as default } from '@/features/library/chapters/chapter-list-screen';
