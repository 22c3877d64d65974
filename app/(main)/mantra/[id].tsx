export { MantraScreen as default } from '@/features/jaap/mantra-screen';
