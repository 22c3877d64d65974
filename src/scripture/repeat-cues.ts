import type { ClipCue, Cue } from '@/audio';
import type { AudioFile } from '@/catalog/types';

import { getLineRanges } from './line-timing';

/** Playback stops up to one progress event late, so a line ends inside the pause after it. */
export const LINE_END_MARGIN_MS = 200;

/** "Repeat after me": each line and then a silence as long as it took, `repeatCount` times. */
export function buildRepeatCues(
  { path, durationMs }: Pick<AudioFile, 'path' | 'durationMs'>,
  lineOffsetsMs: number[] | undefined,
  { rate = 1, repeatCount = 1 } = {},
): Cue[] {
  return getLineRanges(lineOffsetsMs, durationMs).flatMap(({ fromMs, toMs }) => {
    const stopMs = toMs < durationMs ? toMs - LINE_END_MARGIN_MS : undefined;
    const clip: ClipCue = { type: 'clip', path, rate, fromMs, toMs: stopMs };
    const silence: Cue = {
      type: 'silence',
      durationMs: (toMs - fromMs) / rate,
      repeatedClip: clip,
    };
    return Array.from({ length: repeatCount }, () => [clip, silence]).flat();
  });
}

/** True during the silence in which the user repeats a line. */
export function isUserTurn(cue: Cue | null): boolean {
  return cue?.type === 'silence' && cue.repeatedClip !== undefined;
}
