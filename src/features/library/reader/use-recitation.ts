import { useTranslation } from 'react-i18next';

import type { BarContent } from '@/audio';
import { useDeityLookup, type TextChapter, type TextOutline } from '@/catalog';
import { showToast } from '@/components';
import type { VersePosition } from '@/database/reading-progress-repository';
import { useLanguage } from '@/locales/use-language';
import { useServices } from '@/services/services-context';

import type { ProgressRecorder } from '../progress/use-progress-recorder';
import { getReaderHref } from '../routes';
import { useVerseLabels } from '../use-verse-labels';
import { startRecitation, type RecitationScope } from './recitation';

/** Returns a function that starts the recitation at a verse of `startChapter`. */
export function useRecitation(
  outline: TextOutline,
  startChapter: TextChapter,
  recorder: ProgressRecorder,
) {
  const { t } = useTranslation(['library', 'audio']);
  const language = useLanguage();
  const services = useServices();
  const { listPositionLabels } = useVerseLabels();
  const { emblemId } = useDeityLookup()(outline.deity);

  function getBarContent(chapter: TextChapter, position: VersePosition): BarContent {
    const chapterName =
      outline.chapters.length > 1 && t('chapterNumber', { number: chapter.number });
    const positionLabel = listPositionLabels(chapter)[position.verse - 1];
    return {
      title: outline.title[language],
      subtitle: [chapterName, positionLabel].filter(Boolean).join(' · '),
      artId: emblemId,
      href: getReaderHref(position),
    };
  }

  return function reciteFromVerse(verseIndex: number, scope: RecitationScope) {
    const context = {
      ...services,
      outline,
      scope,
      getBarContent,
      onAdvance: recorder.saveReadVerse,
      onChapterLoadFailure: () => showToast({ message: t('audio:playbackFailed') }),
    };
    startRecitation(context, startChapter, verseIndex);
  };
}
