import { useStore } from 'zustand';

import { usePlayback } from '@/audio';

import { getRecitedLineIndex } from './line-timing';
import type { Passage } from './passage';

/** Follows any request that plays the passage's clip, and re-renders only when the line changes. */
export function useRecitedLineIndex(
  passage: Pick<Passage, 'audioUrl' | 'lineOffsetsMs'>,
): number | null {
  return useStore(usePlayback().store, (state) => getRecitedLineIndex(passage, state));
}
