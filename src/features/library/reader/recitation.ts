import { findAudioFile, type Cue } from '@/audio/cues';
import type { BarContent, PlaybackState } from '@/audio/playback-types';
import type { TextChapter, TextOutline, Verse } from '@/catalog/types';
import type { VersePosition } from '@/database/reading-progress-repository';
import { chooseMeaningText, getVerseMeaning } from '@/scripture/translations';
import type { AppServices } from '@/services/app-services';
import type { Settings } from '@/store/settings';

import { findNextChapter } from '../progress/reading-position';

/** `onward` continues to the end of the text. */
export type RecitationScope = 'verse' | 'onward';

interface RecitationContext extends Pick<AppServices, 'catalog' | 'playback' | 'settingsStore'> {
  outline: TextOutline;
  scope: RecitationScope;
  getBarContent(chapter: TextChapter, position: VersePosition): BarContent;
  /** Called for each verse that the recitation moves on to. */
  onAdvance(position: VersePosition): void;
  onChapterLoadFailure(): void;
}

const getRequestIdPrefix = (textId: string) => `recitation/${textId}/`;

/** Null unless the current request, whether playing or paused, is a recitation of `textId`. */
export function getRecitedPosition(
  { requestId, cueIndex }: Pick<PlaybackState, 'requestId' | 'cueIndex'>,
  textId: string,
): VersePosition | null {
  const prefix = getRequestIdPrefix(textId);
  if (!requestId?.startsWith(prefix)) return null;
  return { textId, chapter: Number(requestId.slice(prefix.length)), verse: cueIndex + 1 };
}

/** False for a bundled text that has not yet been refreshed from the host. */
export function hasRecitation({ verses }: TextChapter): boolean {
  return verses.every(({ audioUrl, audio }) => audioUrl !== undefined || audio !== undefined);
}

function buildVerseCue(chapter: TextChapter, verse: Verse, settings: Settings): Cue {
  const rate = settings.recitationRate;
  if (verse.audioUrl !== undefined) return { type: 'clip', path: verse.audioUrl, rate };
  const { text, language } = chooseMeaningText(
    getVerseMeaning(verse),
    settings.voiceLanguage ?? settings.language,
  );
  const audioFile = findAudioFile(chapter, verse.audio?.[language]);
  return { type: 'instruction', text, language, audioFile, rate };
}

function hasSameVoice(left: Settings, right: Settings): boolean {
  return left.recitationRate === right.recitationRate && left.voiceLanguage === right.voiceLanguage;
}

/**
 * Plays one request per chapter, with one cue per verse. It is driven by audio events alone, so it
 * continues after the reader has closed and under a locked screen.
 */
export function startRecitation(
  context: RecitationContext,
  chapter: TextChapter,
  startIndex: number,
) {
  const { catalog, playback, settingsStore, outline, scope } = context;
  const { settings } = settingsStore.getState();
  const id = `${getRequestIdPrefix(outline.id)}${chapter.number}`;
  const getPosition = (cueIndex: number) => ({
    textId: outline.id,
    chapter: chapter.number,
    verse: cueIndex + 1,
  });

  async function startNextChapter() {
    const nextNumber = findNextChapter(outline, chapter.number)?.number;
    if (nextNumber === undefined) return;
    const nextChapter = await catalog.loadChapter(outline.id, nextNumber).catch(() => null);
    // The user can have played something else during the load.
    if (playback.store.getState().requestId !== null) return;
    if (!nextChapter) return context.onChapterLoadFailure();
    context.onAdvance({ textId: outline.id, chapter: nextNumber, verse: 1 });
    startRecitation(context, nextChapter, 0);
  }

  playback.play({
    id,
    cues: chapter.verses.map((verse) => buildVerseCue(chapter, verse, settings)),
    startIndex,
    getBarContent: (cueIndex) => context.getBarContent(chapter, getPosition(cueIndex)),
    onProgress(cueIndex) {
      const isOutdated = !hasSameVoice(settings, settingsStore.getState().settings);
      if (isOutdated) startRecitation(context, chapter, cueIndex);
    },
    onCueEnd(cueIndex) {
      if (scope === 'verse') playback.stop(id);
      else if (cueIndex + 1 < chapter.verses.length) context.onAdvance(getPosition(cueIndex + 1));
    },
    onEnd: startNextChapter,
  });
}
