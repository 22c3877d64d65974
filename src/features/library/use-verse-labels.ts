import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chapter } from '@/catalog';
import { formatVerseLabel, listVerseReferences } from '@/scripture';

/** Each function returns one label per verse of `chapter`. */
export function useVerseLabels() {
  const { t } = useTranslation('library');
  const { t: translateScripture } = useTranslation('scripture');
  return useMemo(
    () => ({
      /** "Verse 2.47", "Chaupai 14" */
      listVerseNames: (chapter: Chapter, chapterCount: number) =>
        listVerseReferences(chapter, chapterCount).map((reference) =>
          formatVerseLabel(translateScripture, reference),
        ),
      /** "Verse 47 of 72", "Chaupai 14 of 40" */
      listPositionLabels: (chapter: Chapter) =>
        listVerseReferences(chapter, 1).map((reference) => {
          const label = formatVerseLabel(translateScripture, reference);
          return reference.number === null
            ? label
            : t('labelOfTotal', { label, total: reference.kindCount });
        }),
    }),
    [t, translateScripture],
  );
}
