export { DownloadsScreen as default } from '@/features/settings/downloads/downloads-screen';
