import type { Text } from '@/catalog/types';
import type { PoojaProgress } from '@/database/pooja-progress-repository';
import { findResumeStepIndex } from '@/practice/resume-step';

import type { AhutiChant } from './ahuti-chant';
import type { Rite, RiteStep } from './rite';

/** The part of a step that guidance has reached. Each segment is played as one request. */
export type Segment =
  | { type: 'instruction' }
  | { type: 'mantra'; repetitionIndex: number }
  | { type: 'ahuti'; chant: AhutiChant }
  /** The ahuti has been chanted, and the user has yet to count it. */
  | { type: 'awaitingAhuti' }
  /** The user reads the personal lines of the sankalp. */
  | { type: 'vow' }
  | { type: 'purpose' }
  | { type: 'loadingText' }
  | { type: 'verse'; verseIndex: number }
  /** The step's `pauseSec` and the bell. */
  | { type: 'countdown' }
  /** A step without `pauseSec` waits for Next or Play. */
  | { type: 'awaitingUser' }
  /** The step has been played, and hands-free is off. */
  | { type: 'ended' };

export interface PlayerState {
  rite: Rite;
  stepIndex: number;
  /** A new object, even an equal one, means that its audio starts from the beginning. */
  segment: Segment;
  completedStepIds: string[];
  ahutiCounts: Record<string, number>;
  /** By text id. Absent while the text is loading, and null if it failed to load. */
  texts: Partial<Record<string, Text | null>>;
  isHandsFree: boolean;
  isFinished: boolean;
}

export function createPlayerState(
  rite: Rite,
  progress: PoojaProgress | null,
  isHandsFree: boolean,
): PlayerState {
  return {
    rite,
    stepIndex: progress ? findResumeStepIndex(rite.steps, progress) : 0,
    segment: { type: 'instruction' },
    completedStepIds: progress?.completedStepIds ?? [],
    ahutiCounts: progress?.ahutiCounts ?? {},
    texts: {},
    isHandsFree,
    isFinished: false,
  };
}

export function getStep({ rite, stepIndex }: PlayerState): RiteStep {
  const step = rite.steps[stepIndex];
  if (!step) throw new RangeError(`${rite.id} has no step at stepIndex ${stepIndex}`);
  return step;
}

export function getStepText(state: PlayerState): Text | null | undefined {
  const { textId } = getStep(state);
  return textId === undefined ? undefined : state.texts[textId];
}

/** Limited to the target, which a catalog update can have lowered since the count was saved. */
export function getAhutiCount(state: PlayerState, step = getStep(state)): number {
  return Math.min(state.ahutiCounts[step.id] ?? 0, step.ahutiTarget);
}

export function countRemainingAhutis(state: PlayerState): number {
  return getStep(state).ahutiTarget - getAhutiCount(state);
}

/** Null for a rite without ahutis. */
export function sumAhutiCounts(state: PlayerState): number | null {
  const ahutiSteps = state.rite.steps.filter((step) => step.type === 'ahuti');
  if (ahutiSteps.length === 0) return null;
  return ahutiSteps.reduce((total, step) => total + getAhutiCount(state, step), 0);
}

export function countCompletedSteps({ rite, completedStepIds }: PlayerState): number {
  return rite.steps.filter((step) => completedStepIds.includes(step.id)).length;
}

export function isLastStep({ rite, stepIndex }: PlayerState): boolean {
  return stepIndex === rite.steps.length - 1;
}
