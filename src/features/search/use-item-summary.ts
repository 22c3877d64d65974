import { useTranslation } from 'react-i18next';

import { useDeityLookup, type IndexItem } from '@/catalog';
import { useLanguage } from '@/locales/use-language';

/** One line about `item`, such as "Weekly · 20 min" or the first line of an aarti. */
export function useItemSummary(item: IndexItem): string {
  const { t } = useTranslation(['search', 'common', 'library', 'poojas']);
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const { kind, category = kind, durationMin, firstLine, chapterCount = 1 } = item;
  if (firstLine && chapterCount === 1) return firstLine;

  const labelsByCategory: Record<string, string> = {
    ...t('poojas:categories', { returnObjects: true }),
    ...t('library:categories', { returnObjects: true }),
    havan: t('havan'),
    mantra: t('stepMantra'),
  };
  function getDetail() {
    if (durationMin !== undefined) return t('common:minutes', { minuteCount: durationMin });
    if (chapterCount > 1) return t('library:chapterCount', { count: chapterCount });
    return getDeity(item.deity).name[language];
  }
  return [labelsByCategory[category], getDetail()].filter(Boolean).join(' · ');
}
