export { PracticeScreen as default } from '@/features/library/kids/practice-screen';
