export { SankalpProfileScreen as default } from '@/features/player/sankalp/sankalp-profile-screen';
