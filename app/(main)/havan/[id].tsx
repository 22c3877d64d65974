export { PoojaScreen as default } from '@/features/poojas/detail/pooja-screen';
