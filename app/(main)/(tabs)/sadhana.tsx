export { SadhanaScreen as default } from '@/features/sadhana/sadhana-screen';
