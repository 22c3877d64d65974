export { CityScreen as default } from '@/features/onboarding/city-screen';
