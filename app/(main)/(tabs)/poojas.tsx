export { PoojaListScreen as default } from '@/features/poojas/list/pooja-list-screen';
