export * from './audio-files';
export type * from './types';
export * from './use-catalog';
export * from './use-entity';
