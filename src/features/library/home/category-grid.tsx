import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IndexItem } from '@/catalog';
import { AppPressable, AppText, ArchFrame } from '@/components';
import { spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { listKidsTexts, listTexts } from '../text-items';

const MAX_ARCH_WIDTH = 132;

const CATEGORY_ARCHES = [
  { category: 'aarti', artId: 'diya', lightTint: '#FFE0C4', darkTint: '#3D2418' },
  { category: 'chalisa', artId: 'namaste', lightTint: '#DCE9F4', darkTint: '#1B2740' },
  { category: 'shloka', artId: 'flowers', lightTint: '#FFEDB8', darkTint: '#3A2D14' },
  { category: 'stotram', artId: 'bell', lightTint: '#FBDAD5', darkTint: '#3F1A26' },
  { category: 'katha', artId: 'scripture', lightTint: '#E0EED6', darkTint: '#1A2E22' },
  { category: 'kids', artId: 'kids', lightTint: '#E7DFF3', darkTint: '#2C2148' },
  { category: 'other', artId: 'kalash', lightTint: '#D9EDEB', darkTint: '#143034' },
] as const;

/** A category without texts is omitted. */
export function CategoryGrid({ items }: { items: IndexItem[] }) {
  const { t } = useTranslation('library');
  const { isDark } = useTheme();
  const columnCount = useIsLargeText() ? 2 : 3;
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter + spacing.lg;
  const cellWidth = Math.floor(gridWidth / columnCount);
  const archWidth = Math.min(cellWidth - spacing.lg, MAX_ARCH_WIDTH);

  return (
    <View style={styles.grid}>
      {CATEGORY_ARCHES.map(({ category, artId, lightTint, darkTint }) => {
        const isKids = category === 'kids';
        const count = (isKids ? listKidsTexts(items) : listTexts(items, category)).length;
        if (count === 0) return null;
        const name = t(`categories.${category}`);
        return (
          <AppPressable
            key={category}
            aria-label={`${name}, ${t('textCount', { count })}`}
            onPress={() => router.navigate(isKids ? '/kids' : `/texts/${category}`)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <ArchFrame artId={artId} width={archWidth} tint={isDark ? darkTint : lightTint} />
            <View style={styles.caption}>
              <AppText variant="subtitle">{name}</AppText>
              <AppText variant="bodySmall" color="textSecondary">
                {count}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: -spacing.lg / 2,
  },
  cell: { alignItems: 'center', gap: spacing.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
  },
});
