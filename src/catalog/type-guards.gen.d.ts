import type { components } from './api.gen';

export function isDeity(json: unknown): json is components['schemas']['Deity'];
export function isEmblemId(json: unknown): json is components['schemas']['EmblemId'];
export function isFestival(json: unknown): json is components['schemas']['Festival'];
export function isIllustrationId(json: unknown): json is components['schemas']['IllustrationId'];
export function isIndexItem(json: unknown): json is components['schemas']['IndexItem'];
export function isMantra(json: unknown): json is components['schemas']['Mantra'];
export function isPooja(json: unknown): json is components['schemas']['Pooja'];
export function isSearchDocument(json: unknown): json is components['schemas']['SearchDocument'];
export function isText(json: unknown): json is components['schemas']['Text'];
