export { NoteScreen as default } from '@/features/library/bookmarks/note-screen';
