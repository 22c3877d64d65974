import { findAudioFile } from '@/audio/cues';
import type { AudioFile, Mantra, Pooja, SankalpPurpose, Step, Text, Verse } from '@/catalog/types';
import type { PoojaProgress } from '@/database/pooja-progress-repository';

export type RiteOptions = Pick<PoojaProgress, 'isExperienced' | 'mainAhutiTarget'>;

export interface RiteStep extends Step {
  mantra: Mantra | undefined;
  mantraAudioFile: AudioFile | undefined;
  /** Only for a sankalp step. */
  purpose: SankalpPurpose | undefined;
  /** 0 for a step without ahutis. */
  ahutiTarget: number;
  /** Guidance gives the title in place of the instruction. */
  isAbridged: boolean;
}

/** A pooja or havan with its references resolved and the user's options applied. */
export interface Rite extends Pooja, RiteOptions {
  steps: RiteStep[];
}

export function createRite(pooja: Pooja, { isExperienced, mainAhutiTarget }: RiteOptions): Rite {
  const steps = pooja.steps.map((step) => {
    const mantra = pooja.mantras.find(({ id }) => id === step.mantraId);
    const chosenTarget = step.isAhutiTargetAdjustable ? mainAhutiTarget : null;
    return {
      ...step,
      mantra,
      mantraAudioFile: findAudioFile(pooja, mantra?.audioUrl),
      purpose: step.type === 'sankalp' ? pooja.sankalpPurpose : undefined,
      ahutiTarget: chosenTarget ?? step.ahutiTarget ?? 0,
      isAbridged: isExperienced && !step.isSafetyCritical,
    };
  });
  return { ...pooja, steps, isExperienced, mainAhutiTarget };
}

export function getRiteKind({ category }: Pooja): 'havan' | 'pooja' {
  return category === 'havan' ? 'havan' : 'pooja';
}

export function listTextIds({ steps }: Rite): string[] {
  return [...new Set(steps.flatMap((step) => step.textId ?? []))];
}

export function listVerses(text: Text): Verse[] {
  return text.chapters.flatMap((chapter) => chapter.verses);
}
