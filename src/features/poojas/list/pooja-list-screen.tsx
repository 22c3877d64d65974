import { router } from 'expo-router';
import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { useToday } from '@/almanac';
import { IconButton, Screen, TabHeader, useScrollThreshold, useTabPressScroll } from '@/components';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { ResumePoojaBanner } from '../resume-pooja-banner';
import { CategoryChips } from './category-chips';
import { HavanCards } from './havan-cards';
import { PoojaCardRow } from './pooja-card-row';
import { splitIntoRows, type ListCategory, type PoojaEntry } from './pooja-entries';
import { usePoojaEntries } from './use-pooja-entries';

/** A card's artwork is slow to mount, so few rows are kept and few are added in one frame. */
const VIRTUALIZATION_PROPS = { initialNumToRender: 4, maxToRenderPerBatch: 2, windowSize: 5 };

export function PoojaListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [category, setCategory] = useState<ListCategory>('daily');
  // The selected chip renders first, since a year of festival dates is slow to calculate.
  const listedCategory = useDeferredValue(category);
  const rows = splitIntoRows(usePoojaEntries(listedCategory, today), columnCount);

  const listRef = useRef<SectionList<PoojaEntry[]>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { isPastThreshold: areChipsPinned, scrollProps } = useScrollThreshold(headerHeight);
  useTabPressScroll(listRef);

  function selectCategory(selectedCategory: ListCategory) {
    setCategory(selectedCategory);
    if (areChipsPinned)
      listRef.current?.getScrollResponder()?.scrollTo({ y: headerHeight, animated: false });
  }

  return (
    <Screen>
      <TabHeader
        tab="poojas"
        actions={
          <IconButton
            icon="search"
            label={t('search')}
            hasSurface
            onPress={() => router.navigate('/search')}
          />
        }
      />
      <SectionList<PoojaEntry[]>
        ref={listRef}
        {...VIRTUALIZATION_PROPS}
        {...scrollProps}
        sections={[{ data: rows }]}
        keyExtractor={(entries) => entries.map(({ item }) => item.id).join()}
        stickySectionHeadersEnabled
        // Android's default of true can detach a sticky header whose own position is off screen.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            <ResumePoojaBanner />
            <HavanCards />
          </View>
        }
        renderSectionHeader={() => (
          <CategoryChips selectedCategory={category} onSelect={selectCategory} />
        )}
        renderItem={({ item: entries }) => (
          <PoojaCardRow entries={entries} columnCount={columnCount} todayDate={today.date} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
