export * from './cues';
export * from './listen-button';
export * from './playback-bar';
export { getCueFraction, isRunning } from './playback-state';
export type * from './playback-types';
export * from './use-playback';
export * from './voice-sheet';
