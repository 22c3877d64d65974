import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useChapter, useIndexItem } from '@/catalog';
import type { VersePosition } from '@/database/reading-progress-repository';
import { useLanguage } from '@/locales/use-language';

import { hasChapters } from './text-items';
import { useVerseLabels } from './use-verse-labels';

/** Looks up a stored position, whose text can be withdrawn, changed or unavailable offline. */
export function useReferencedVerse(position: VersePosition) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const { listVerseNames } = useVerseLabels();
  const item = useIndexItem(position.textId);
  const { data: chapter, isError, isLoading } = useChapter(item?.id, position.chapter);
  const verseIndex = chapter?.verses.findIndex(({ number }) => number === position.verse) ?? -1;
  const verse = chapter?.verses[verseIndex];

  const reference = useMemo(() => {
    if (!item) return t('bookmarks.textRemoved');
    const title = item.title[language];
    if (hasChapters(item)) return `${title} ${position.chapter}.${position.verse}`;
    const verseName =
      chapter && chapter.verses.length > 1 && listVerseNames(chapter, 1)[verseIndex];
    return verseName ? `${title} · ${verseName}` : title;
  }, [chapter, item, language, listVerseNames, position.chapter, position.verse, t, verseIndex]);

  return {
    item,
    verse,
    /** "Bhagavad Gita 2.47", "Hanuman Chalisa · Chaupai 24" */
    reference,
    isLoading,
    isUnavailable: isError,
    isVerseRemoved: chapter !== undefined && verse === undefined,
  };
}
