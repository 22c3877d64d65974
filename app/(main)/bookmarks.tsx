export { BookmarksScreen as default } from '@/features/library/bookmarks/bookmarks-screen';
