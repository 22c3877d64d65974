export { PanchangScreen as default } from '@/features/calendar/panchang-screen';
