import type { Text } from '@/catalog/types';

import { getAhutiCount, getStep, getStepText, isLastStep, type PlayerState } from './player-state';
import {
  getAhutiSegment,
  getClosingSegment,
  getNextSegment,
  getTextSegment,
  isClosingSegment,
} from './segment-order';

export type PlayerAction =
  /** `stepIndex` is the step that the user saw. The action is ignored once that step is over. */
  | { type: 'completeStep'; stepIndex: number }
  | { type: 'selectStep'; stepIndex: number }
  | { type: 'replayStep' }
  | { type: 'selectVerse'; verseIndex: number }
  | { type: 'endSegment' }
  | { type: 'chantAhuti' }
  | { type: 'reachSvaha' }
  | { type: 'tapAhuti'; isAudioRunning: boolean }
  | { type: 'undoAhuti' }
  | { type: 'setHandsFree'; isHandsFree: boolean }
  | { type: 'setText'; textId: string; text: Text | null | undefined };

function selectStep(state: PlayerState, stepIndex: number): PlayerState {
  if (!state.rite.steps[stepIndex]) return state;
  return { ...state, stepIndex, segment: { type: 'instruction' } };
}

function completeStep(state: PlayerState): PlayerState {
  const completedStepIds = [...new Set([...state.completedStepIds, getStep(state).id])];
  return isLastStep(state)
    ? { ...state, completedStepIds, segment: { type: 'ended' }, isFinished: true }
    : selectStep({ ...state, completedStepIds }, state.stepIndex + 1);
}

function endSegment(state: PlayerState): PlayerState {
  const segment = getNextSegment(state);
  if (segment === null) return completeStep(state);
  return segment === state.segment ? state : { ...state, segment };
}

function setAhutiCount(state: PlayerState, count: number): PlayerState {
  return { ...state, ahutiCounts: { ...state.ahutiCounts, [getStep(state).id]: count } };
}

function chantAhuti(state: PlayerState): PlayerState {
  return { ...state, segment: getAhutiSegment(state) };
}

/** The number of the ahuti that hands-free guidance is chanting, and will count. Otherwise null. */
function getGuidedAhutiNumber({ isHandsFree, segment }: PlayerState): number | null {
  return isHandsFree && segment.type === 'ahuti' ? segment.chant.ahutiNumber : null;
}

function reachSvaha(state: PlayerState): PlayerState {
  const ahutiNumber = getGuidedAhutiNumber(state) ?? 0;
  return ahutiNumber > getAhutiCount(state) ? setAhutiCount(state, ahutiNumber) : state;
}

/** During a guided chant and the gap after it, a tap refers to that chant's ahuti. */
function tapAhuti(state: PlayerState, isAudioRunning: boolean): PlayerState {
  const guidedAhutiNumber = isAudioRunning ? getGuidedAhutiNumber(state) : null;
  const count = getAhutiCount(state);
  if (count >= (guidedAhutiNumber ?? getStep(state).ahutiTarget)) return state;
  const countedState = setAhutiCount(state, count + 1);
  return state.segment.type === 'awaitingAhuti' ? chantAhuti(countedState) : countedState;
}

function undoAhuti(state: PlayerState): PlayerState {
  const count = getAhutiCount(state);
  if (count === 0) return state;
  const revertedState = setAhutiCount(state, count - 1);
  return state.segment.type === 'instruction' ? revertedState : chantAhuti(revertedState);
}

function setHandsFree(state: PlayerState, isHandsFree: boolean): PlayerState {
  if (isHandsFree === state.isHandsFree) return state;
  const newState = { ...state, isHandsFree };
  if (isClosingSegment(state.segment)) return { ...newState, segment: getClosingSegment(newState) };
  return isHandsFree && state.segment.type === 'awaitingAhuti' ? chantAhuti(newState) : newState;
}

function setText(state: PlayerState, textId: string, text: Text | null | undefined): PlayerState {
  const newState = { ...state, texts: { ...state.texts, [textId]: text } };
  const isAwaited = state.segment.type === 'loadingText' && getStepText(newState);
  return isAwaited ? { ...newState, segment: getTextSegment(newState) } : newState;
}

/** Returns `state` itself when `action` changes nothing. */
export function reducePlayerState(state: PlayerState, action: PlayerAction): PlayerState {
  if (state.isFinished) return state;
  switch (action.type) {
    case 'completeStep':
      return action.stepIndex === state.stepIndex ? completeStep(state) : state;
    case 'selectStep':
      return selectStep(state, action.stepIndex);
    case 'replayStep':
      return selectStep(state, state.stepIndex);
    case 'selectVerse':
      return { ...state, segment: getTextSegment(state, action.verseIndex) };
    case 'endSegment':
      return endSegment(state);
    case 'chantAhuti':
      return chantAhuti(state);
    case 'reachSvaha':
      return reachSvaha(state);
    case 'tapAhuti':
      return tapAhuti(state, action.isAudioRunning);
    case 'undoAhuti':
      return undoAhuti(state);
    case 'setHandsFree':
      return setHandsFree(state, action.isHandsFree);
    case 'setText':
      return setText(state, action.textId, action.text);
  }
}
