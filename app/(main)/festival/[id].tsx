export { FestivalScreen as default } from '@/features/festivals/festival-screen';
