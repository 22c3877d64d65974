import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useCatalogIndex, useJaapMantras, type Mantra } from '@/catalog';
import {
  DeitySelector,
  IconButton,
  Screen,
  SectionHeader,
  Skeleton,
  StatusBanner,
  TabHeader,
  useTabPressScroll,
} from '@/components';
import { countMalas } from '@/practice/mala';
import { useMantraTotals } from '@/practice/use-mantra-totals';
import { radii, spacing } from '@/styles/theme';

import { useFavouriteIds } from '../use-favourites';
import { MantraRow } from './mantra-row';
import { buildMantraSections, sortMantras, type MantraSection } from './mantra-sections';
import { RecentMantraCard } from './recent-mantra-card';

export function JaapCenterScreen() {
  const { t } = useTranslation(['jaap', 'common']);
  const { deities } = useCatalogIndex();
  const mantras = sortMantras(useJaapMantras(), deities);
  const favouritesQuery = useFavouriteIds();
  const totals = useMantraTotals().data;
  const [deityId, setDeityId] = useState<string | null>(null);
  const listRef = useRef<SectionList<Mantra, MantraSection>>(null);
  useTabPressScroll(listRef);

  const getMalaCount = ({ id }: Mantra) =>
    countMalas(totals?.find((total) => total.mantraId === id)?.jaapCount ?? 0);

  return (
    <Screen>
      <TabHeader
        tab="jaap"
        actions={
          <IconButton
            icon="search"
            label={t('common:search')}
            hasSurface
            onPress={() => router.navigate('/search')}
          />
        }
      />
      <SectionList<Mantra, MantraSection>
        ref={listRef}
        sections={
          favouritesQuery.isPending
            ? []
            : buildMantraSections(mantras, favouritesQuery.data ?? [], deityId)
        }
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <DeitySelector
              deities={deities.filter(({ id }) => mantras.some((mantra) => mantra.deity === id))}
              selectedDeityId={deityId}
              onSelect={setDeityId}
            />
            {favouritesQuery.isError && (
              <StatusBanner
                tone="warning"
                icon="alert-circle-outline"
                title={t('center.favouritesFailed')}
                action={{ label: t('common:retry'), onPress: () => favouritesQuery.refetch() }}
              />
            )}
            {deityId === null && <RecentMantraCard />}
          </View>
        }
        ListEmptyComponent={<Skeleton height={280} borderRadius={radii.card} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.header}>
            <SectionHeader
              title={t(`center.${section.key}`)}
              detail={String(section.data.length)}
            />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <MantraRow
            mantra={item}
            malaCount={getMalaCount(item)}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.sm },
});
