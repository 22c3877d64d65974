export { SavedTextsScreen as default } from '@/features/settings/downloads/saved-texts-screen';
