export { RemindersScreen as default } from '@/features/onboarding/reminders-screen';
