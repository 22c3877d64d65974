import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useChapter } from '@/catalog';

import { hasChapters } from '../text-items';
import { useVerseLabels } from '../use-verse-labels';
import { isFinished } from './reading-position';
import type { RecentText } from './use-reading-progress';

/** "Chapter 2", "Chaupai 14 of 40", or a percentage while the text is not available. */
export function useProgressLabel({ item, progress }: RecentText): string {
  const { t } = useTranslation('library');
  const { listPositionLabels } = useVerseLabels();
  const needsVerses = !isFinished(progress) && !hasChapters(item);
  const { data: chapter } = useChapter(needsVerses ? item.id : undefined, progress.chapter);
  const positionLabels = useMemo(
    () => chapter && listPositionLabels(chapter),
    [chapter, listPositionLabels],
  );

  if (isFinished(progress)) return t('finished');
  if (hasChapters(item)) return t('chapterNumber', { number: progress.chapter });
  return (
    positionLabels?.[progress.verse - 1] ??
    t('percentRead', { percent: Math.floor(progress.percent) })
  );
}
