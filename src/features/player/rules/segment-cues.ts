import { findAudioFile, type Cue, type InstructionCue } from '@/audio/cues';
import { listAudioFiles } from '@/catalog/audio-files';
import type { AudioFile, Text, Verse } from '@/catalog/types';
import { isProse } from '@/scripture/passage';
import { chooseMeaningText, getVerseMeaning } from '@/scripture/translations';
import type { Language, Settings } from '@/store/settings';
import { MS_PER_SECOND } from '@/time/zoned-time';

import { getStep, getStepText, type PlayerState } from './player-state';
import { listVerses, type Rite, type RiteStep } from './rite';

const PACES = {
  normal: { rate: 1, silenceFactor: 1 },
  slow: { rate: 0.9, silenceFactor: 1.5 },
  slowest: { rate: 0.8, silenceFactor: 2 },
} as const;

/** Time to take up the next offering. */
const AHUTI_GAP_MS = 2500;
/** Time for a beginner to read the place, date, gotra and name aloud. */
const VOW_READING_MS = 25_000;
/** After this, the step goes on without its text. */
const TEXT_TIMEOUT_MS = 10_000;

export interface Guidance {
  language: Language;
  pace: Settings['guidancePace'];
}

function buildInstructionCue(rite: Rite, step: RiteStep, language: Language): InstructionCue {
  const [texts, paths] = step.isAbridged
    ? [step.title, step.titleAudio]
    : [step.instruction, step.audio];
  const audioFile = findAudioFile(rite, paths?.[language]);
  return { type: 'instruction', text: texts[language], language, audioFile };
}

function buildClipCues(path: string | undefined): Cue[] {
  return path === undefined ? [] : [{ type: 'clip', path }];
}

function findVerseAudioFile(text: Text, verse: Verse, language: Language) {
  return findAudioFile(text, verse.audioUrl ?? verse.audio?.[language]);
}

function buildVerseCues(text: Text, verseIndex: number, language: Language): Cue[] {
  const verse = listVerses(text)[verseIndex];
  if (!verse || !isProse(verse)) return buildClipCues(verse?.audioUrl);
  const paragraph = chooseMeaningText(getVerseMeaning(verse), language);
  const audioFile = findVerseAudioFile(text, verse, paragraph.language);
  return [{ type: 'instruction', ...paragraph, audioFile }];
}

function buildUnpacedCues(state: PlayerState, language: Language): Cue[] {
  const { rite, segment } = state;
  const step = getStep(state);
  const text = getStepText(state);
  switch (segment.type) {
    case 'instruction':
      return [buildInstructionCue(rite, step, language)];
    case 'mantra':
      return buildClipCues(step.mantra?.audioUrl);
    case 'ahuti':
      return segment.chant.audio
        ? [segment.chant.audio.clip, { type: 'silence', durationMs: AHUTI_GAP_MS }]
        : [];
    case 'vow':
      return [{ type: 'silence', durationMs: VOW_READING_MS }];
    case 'purpose':
      return buildClipCues(step.purpose?.audioUrl);
    case 'loadingText':
      return [{ type: 'silence', durationMs: TEXT_TIMEOUT_MS }];
    case 'verse':
      return text ? buildVerseCues(text, segment.verseIndex, language) : [];
    case 'countdown':
      return [
        { type: 'silence', durationMs: (step.pauseSec ?? 0) * MS_PER_SECOND },
        { type: 'sound', name: 'bell' },
      ];
    case 'awaitingUser':
      return [{ type: 'prompt', name: 'waiting', language }, { type: 'hold' }];
    case 'awaitingAhuti':
    case 'ended':
      return [];
  }
}

function applyPace(cue: Cue, pace: Guidance['pace']): Cue {
  const { rate, silenceFactor } = PACES[pace];
  if (cue.type === 'silence') return { ...cue, durationMs: cue.durationMs * silenceFactor };
  return cue.type === 'sound' || cue.type === 'hold' ? cue : { ...cue, rate };
}

/** Built from catalog content alone, so that nothing the user typed can reach a voice. */
export function buildSegmentCues(state: PlayerState, { language, pace }: Guidance): Cue[] {
  return buildUnpacedCues(state, language).map((cue) => applyPace(cue, pace));
}

function listStepAudioFiles({ rite, texts }: PlayerState, step: RiteStep, language: Language) {
  const text = step.textId === undefined ? null : texts[step.textId];
  return [
    buildInstructionCue(rite, step, language).audioFile,
    step.mantraAudioFile,
    findAudioFile(rite, step.purpose?.audioUrl),
    ...(text ? listVerses(text).map((verse) => findVerseAudioFile(text, verse, language)) : []),
  ].filter((audioFile) => audioFile !== undefined);
}

/** Every clip that the rite plays in `language`, beginning with those of the current step. */
export function listRiteAudioFiles(state: PlayerState, language: Language): AudioFile[] {
  const { steps } = state.rite;
  const orderedSteps = [...steps.slice(state.stepIndex), ...steps.slice(0, state.stepIndex)];
  return listAudioFiles(
    orderedSteps.map((step) => ({ audioFiles: listStepAudioFiles(state, step, language) })),
  );
}
