import type { components } from './api.gen';

export interface TypeGuard<Value> {
  (json: unknown): json is Value;
  /** Why the last call returned false. */
  errors: unknown;
}

export const isDeity: TypeGuard<components['schemas']['Deity']>;
export const isEmblemId: TypeGuard<components['schemas']['EmblemId']>;
export const isFestival: TypeGuard<components['schemas']['Festival']>;
export const isIllustrationId: TypeGuard<components['schemas']['IllustrationId']>;
export const isIndexItem: TypeGuard<components['schemas']['IndexItem']>;
export const isMantra: TypeGuard<components['schemas']['Mantra']>;
export const isPooja: TypeGuard<components['schemas']['Pooja']>;
export const isSearchDocument: TypeGuard<components['schemas']['SearchDocument']>;
export const isText: TypeGuard<components['schemas']['Text']>;
