export { ClearDataScreen as default } from '@/features/settings/clear-data/clear-data-screen';
