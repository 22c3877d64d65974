export { LocationScreen as default } from '@/features/onboarding/location-screen';
