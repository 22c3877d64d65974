export { CounterScreen as default } from '@/features/jaap/counter/counter-screen';
