import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, ProgressBar, SectionHeader, Thumbnail } from '@/components';
import type { MantraTotal } from '@/database/practice-statistics-repository';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { formatCount } from './format-count';
import { useItemSummary } from './use-item-summary';

const COLLAPSED_ROW_COUNT = 3;

function MantraTotalRow({ total, maxCount }: { total: MantraTotal; maxCount: number }) {
  const { title, emblemId } = useItemSummary(total.mantraId, 'jaap');
  const isLargeText = useIsLargeText();
  return (
    <View accessible role="summary" style={styles.row}>
      {!isLargeText && <Thumbnail artId={emblemId} />}
      <View style={styles.column}>
        <View style={styles.row}>
          <AppText variant="bodyMedium" style={styles.column}>
            {title}
          </AppText>
          <AppText variant="bodyStrong">{formatCount(total.jaapCount)}</AppText>
        </View>
        <ProgressBar fraction={total.jaapCount / maxCount} color="decorativePrimary" />
      </View>
    </View>
  );
}

/** `totals` is sorted, largest first. */
export function MantraTotals({ totals }: { totals: MantraTotal[] }) {
  const { t } = useTranslation('sadhana', { keyPrefix: 'mantraTotals' });
  const [isExpanded, setIsExpanded] = useState(false);
  const [largestTotal] = totals;
  if (!largestTotal) return null;

  return (
    <>
      <SectionHeader title={t('title')} detail={t('allTime')} />
      {(isExpanded ? totals : totals.slice(0, COLLAPSED_ROW_COUNT)).map((total) => (
        <MantraTotalRow key={total.mantraId} total={total} maxCount={largestTotal.jaapCount} />
      ))}
      {totals.length > COLLAPSED_ROW_COUNT && (
        <ActionButton
          variant="text"
          isCompact
          label={isExpanded ? t('showFewer') : t('showAll', { mantraCount: totals.length })}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
});
