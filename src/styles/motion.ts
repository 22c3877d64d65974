import { ReduceMotion } from 'react-native-reanimated';

/** For `withTiming`. A fade is kept under reduced motion. */
export const FADE_OPTIONS = { duration: 600, reduceMotion: ReduceMotion.Never };
