import { getAhutiChant } from './ahuti-chant';
import {
  countRemainingAhutis,
  getAhutiCount,
  getStep,
  getStepText,
  type PlayerState,
  type Segment,
} from './player-state';
import { listVerses } from './rite';

const CLOSING_SEGMENT_TYPES: Segment['type'][] = ['countdown', 'awaitingUser', 'ended'];

export function isClosingSegment({ type }: Segment): boolean {
  return CLOSING_SEGMENT_TYPES.includes(type);
}

export function getClosingSegment(state: PlayerState): Segment {
  if (!state.isHandsFree) return { type: 'ended' };
  return { type: getStep(state).pauseSec === undefined ? 'awaitingUser' : 'countdown' };
}

/** The verse at `verseIndex` of the step's text, or what follows the text. */
export function getTextSegment(state: PlayerState, verseIndex = 0): Segment {
  if (getStep(state).textId === undefined) return getClosingSegment(state);
  const text = getStepText(state);
  if (!text) return { type: 'loadingText' };
  if (verseIndex >= listVerses(text).length) return getClosingSegment(state);
  return { type: 'verse', verseIndex };
}

/** The chant of the next ahuti, or what follows the ahutis. */
export function getAhutiSegment(state: PlayerState): Segment {
  if (countRemainingAhutis(state) === 0) return getTextSegment(state);
  return { type: 'ahuti', chant: getAhutiChant(getStep(state), getAhutiCount(state)) };
}

/** The repetition at `repetitionIndex` of the step's mantra, or what follows the mantra. */
function getMantraSegment(state: PlayerState, repetitionIndex = 0): Segment {
  const { type, mantra, repeatCount = 1 } = getStep(state);
  if (mantra && repetitionIndex < repeatCount) return { type: 'mantra', repetitionIndex };
  return type === 'sankalp' ? { type: 'vow' } : getTextSegment(state);
}

/** The segment to play once the current one has ended. Null when the step is over. */
export function getNextSegment(state: PlayerState): Segment | null {
  const { segment } = state;
  switch (segment.type) {
    case 'instruction':
      return getStep(state).type === 'ahuti' ? getAhutiSegment(state) : getMantraSegment(state);
    case 'mantra':
      return getMantraSegment(state, segment.repetitionIndex + 1);
    case 'ahuti':
      return getAhutiCount(state) < segment.chant.ahutiNumber
        ? { type: 'awaitingAhuti' }
        : getAhutiSegment(state);
    case 'vow':
      return { type: 'purpose' };
    case 'purpose':
      return getTextSegment(state);
    case 'loadingText':
      return getClosingSegment(state);
    case 'verse':
      return getTextSegment(state, segment.verseIndex + 1);
    case 'countdown':
    case 'awaitingUser':
      return null;
    case 'awaitingAhuti':
    case 'ended':
      return segment;
  }
}
