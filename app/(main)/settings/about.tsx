export { AboutScreen as default } from '@/features/settings/about/about-screen';
