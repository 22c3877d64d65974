import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlaybackBar } from '@/audio';
import { useCatalogIndex, type IndexItem } from '@/catalog';
import { HeroScreen, RowGroup, SectionHeader } from '@/components';
import { usePressThrottle } from '@/services/double-tap';

import { TextRow } from '../texts/text-row';
import { DailyPrayerGrid } from './daily-prayer-grid';
import { FeaturedPrayerCard } from './featured-prayer-card';
import { KidsHero, useLandscapeColors } from './kids-hero';
import { groupKidsTexts } from './kids-texts';

function TextSection({ title, items }: { title: string; items: IndexItem[] }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {items.map((item) => (
          <TextRow key={item.id} item={item} href={`/kids/${item.id}`} />
        ))}
      </RowGroup>
    </>
  );
}

export function KidsScreen() {
  const { t } = useTranslation('library', { keyPrefix: 'kids' });
  const { sky } = useLandscapeColors();
  const { dailyPrayers, aartis, otherPrayers } = groupKidsTexts(useCatalogIndex().items);
  const runThrottled = usePressThrottle({ startsOnMount: true });
  const openPath = (path: string) => runThrottled(() => router.navigate(path));
  return (
    <HeroScreen title={t('title')} headerColor={sky[0]} footer={<PlaybackBar hasBottomInset />}>
      <KidsHero />
      <FeaturedPrayerCard
        prayers={dailyPrayers}
        onPlay={(id) => openPath(`/kids/${id}?autoplay=1`)}
      />
      <SectionHeader title={t('throughTheDay')} />
      <DailyPrayerGrid prayers={dailyPrayers} onOpen={(id) => openPath(`/kids/${id}`)} />
      <TextSection title={t('easyAartis')} items={aartis} />
      <TextSection title={t('morePrayers')} items={otherPrayers} />
    </HeroScreen>
  );
}
