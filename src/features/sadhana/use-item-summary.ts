import { useTranslation } from 'react-i18next';

import { useDeityLookup, useIndexItem } from '@/catalog';
import type { HistoryEntry } from '@/database/practice-history-repository';
import { useLanguage } from '@/locales/use-language';

/** An item that has left the catalog is titled by `kind`. */
export function useItemSummary(itemId: string, kind: HistoryEntry['kind']) {
  const { t } = useTranslation('sadhana');
  const language = useLanguage();
  const item = useIndexItem(itemId);
  const { emblemId } = useDeityLookup()(item?.deity);
  return { title: item?.title[language] ?? t(`kinds.${kind}`), emblemId };
}
