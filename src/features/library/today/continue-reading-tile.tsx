import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCatalogIndex } from '@/catalog';
import { SummaryTile } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { isFinished } from '../progress/reading-position';
import { useProgressLabel } from '../progress/use-progress-label';
import { useRecentTexts, type RecentText } from '../progress/use-reading-progress';
import { getReaderHref } from '../routes';
import { listTexts } from '../text-items';

const TILE_APPEARANCE = { artId: 'scripture', tone: 'gold' } as const;

function RecentTextTile({ item, progress }: RecentText) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const detail = useProgressLabel({ item, progress });
  const { chapter, verse } = progress;
  const hasVerseNumber = item.category === 'gita' && !isFinished(progress);
  return (
    <SummaryTile
      {...TILE_APPEARANCE}
      label={t(isFinished(progress) ? 'readAgain' : 'continueReading')}
      value={hasVerseNumber ? t('tile.gitaVerse', { chapter, verse }) : item.title[language]}
      detail={detail}
      onPress={() => router.navigate(getReaderHref({ textId: item.id }))}
    />
  );
}

/** Prefers an unfinished text, so that this morning's aarti does not displace the Gita. */
export function ContinueReadingTile() {
  const { t } = useTranslation('library');
  const [gita] = listTexts(useCatalogIndex().items, 'gita');
  const { recentTexts, isPending } = useRecentTexts();
  const recentText = recentTexts.find(({ progress }) => !isFinished(progress)) ?? recentTexts[0];
  if (recentText) return <RecentTextTile {...recentText} />;

  return (
    <SummaryTile
      {...TILE_APPEARANCE}
      label={t('tile.start')}
      value={t('tile.beginGita')}
      isLoading={isPending}
      onPress={() => router.navigate(gita ? getReaderHref({ textId: gita.id }) : '/library')}
    />
  );
}
