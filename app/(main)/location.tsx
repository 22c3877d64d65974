export { ChangeLocationScreen as default } from '@/features/location/change-location-screen';
