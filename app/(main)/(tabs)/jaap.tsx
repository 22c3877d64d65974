export { JaapCenterScreen as default } from '@/features/jaap/center/jaap-center-screen';
