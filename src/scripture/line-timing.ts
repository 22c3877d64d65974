import type { PlaybackState } from '@/audio';

import type { Passage } from './passage';

export interface LineRange {
  fromMs: number;
  toMs: number;
}

/** A clip without `lineOffsetsMs` is a single range. */
export function getLineRanges(
  lineOffsetsMs: number[] | undefined,
  durationMs: number,
): LineRange[] {
  return (lineOffsetsMs ?? [0]).map((fromMs, lineIndex, offsetsMs) => ({
    fromMs,
    toMs: offsetsMs[lineIndex + 1] ?? durationMs,
  }));
}

function findLineIndex(lineOffsetsMs: number[], positionMs: number): number {
  return lineOffsetsMs.findLastIndex((offsetMs) => offsetMs <= positionMs);
}

/** The line of `passage` that is being played, or that the user is repeating. Otherwise null. */
export function getRecitedLineIndex(
  { audioUrl, lineOffsetsMs }: Pick<Passage, 'audioUrl' | 'lineOffsetsMs'>,
  { cue, positionMs }: Pick<PlaybackState, 'cue' | 'positionMs'>,
): number | null {
  const clip = cue?.type === 'silence' ? cue.repeatedClip : cue;
  if (!lineOffsetsMs || clip?.type !== 'clip' || clip.path !== audioUrl) return null;
  return findLineIndex(lineOffsetsMs, clip === cue ? positionMs : (clip.fromMs ?? 0));
}
