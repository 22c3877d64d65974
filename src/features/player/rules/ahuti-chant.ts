import type { ClipCue } from '@/audio/cues';
import { splitLines } from '@/scripture/passage';
import { LINE_END_MARGIN_MS } from '@/scripture/repeat-cues';

import type { RiteStep } from './rite';

const SVAHA_LINE_PATTERN = /स्वाहा[\s।॥]*$/;
/** "Not mine", said after the offering that it belongs to. */
const TYAGA_LINE_PATTERN = /न मम[\s।॥]*$/;
/** How long before the end of its line, whose last 400 ms are silent, "svaha" is sounding. */
const SVAHA_LEAD_MS = 800;

/** The lines of a mantra that are chanted for one ahuti. */
export interface AhutiChant {
  /** The step's count after this chant. */
  ahutiNumber: number;
  startLineIndex: number;
  /** Exclusive. */
  endLineIndex: number;
  /** `svahaMs` is a position in the clip's file. Null when the mantra has no audio. */
  audio: { clip: ClipCue; svahaMs: number } | null;
}

function listSvahaLineIndexes(lines: string[]): number[] {
  return lines.flatMap((line, lineIndex) => (SVAHA_LINE_PATTERN.test(line) ? lineIndex : []));
}

function getEndLineIndex(lines: string[], svahaLineIndex: number): number {
  return svahaLineIndex + (TYAGA_LINE_PATTERN.test(lines[svahaLineIndex + 1] ?? '') ? 2 : 1);
}

/** A clip without line timings cannot be divided, so one chant then covers all of its ahutis. */
function selectLines(lines: string[], offeredCount: number, isDivisible: boolean) {
  const svahaLineIndexes = listSvahaLineIndexes(lines);
  const ahutisPerRound = Math.max(1, svahaLineIndexes.length);
  const indexInRound = offeredCount % ahutisPerRound;
  const firstIndex = isDivisible ? indexInRound : 0;
  const lastIndex = isDivisible ? indexInRound : ahutisPerRound - 1;
  const previousSvahaLineIndex = svahaLineIndexes[firstIndex - 1];
  const svahaLineIndex = svahaLineIndexes[lastIndex] ?? lines.length - 1;
  return {
    ahutiNumber: offeredCount - indexInRound + lastIndex + 1,
    startLineIndex:
      previousSvahaLineIndex === undefined ? 0 : getEndLineIndex(lines, previousSvahaLineIndex),
    endLineIndex:
      lastIndex === ahutisPerRound - 1 ? lines.length : getEndLineIndex(lines, svahaLineIndex),
    svahaLineIndex,
  };
}

/** The chant that follows `offeredCount` ahutis of `step`. */
export function getAhutiChant(
  { mantra, mantraAudioFile }: Pick<RiteStep, 'mantra' | 'mantraAudioFile'>,
  offeredCount: number,
): AhutiChant {
  const lineOffsetsMs = mantra?.lineOffsetsMs ?? [];
  const isDivisible = !mantraAudioFile || lineOffsetsMs.length > 0;
  const lines = splitLines(mantra?.original ?? '');
  const { svahaLineIndex, ...chant } = selectLines(lines, offeredCount, isDivisible);
  if (!mantraAudioFile) return { ...chant, audio: null };

  const endMs = lineOffsetsMs[chant.endLineIndex];
  const clip: ClipCue = {
    type: 'clip',
    path: mantraAudioFile.path,
    fromMs: lineOffsetsMs[chant.startLineIndex],
    toMs: endMs === undefined ? undefined : endMs - LINE_END_MARGIN_MS,
  };
  const svahaMs = (lineOffsetsMs[svahaLineIndex + 1] ?? mantraAudioFile.durationMs) - SVAHA_LEAD_MS;
  return { ...chant, audio: { clip, svahaMs } };
}
