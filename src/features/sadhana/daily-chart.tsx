import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components';
import type { DailyTotal } from '@/database/practice-statistics-repository';
import { useFormatters } from '@/locales/use-formatters';
import { spacing } from '@/styles/theme';

import { ChartBars, PLOT_HEIGHT } from './chart-bars';
import { calculateAxisMax, CHART_DAY_COUNT, clampDayIndex } from './chart-scale';
import { formatCount } from './format-count';

const TODAY_INDEX = CHART_DAY_COUNT - 1;
const LABELLED_DAY_INDEXES = [0, CHART_DAY_COUNT / 2, TODAY_INDEX];
const MAX_LABEL_SCALE = 1.3;
const AXIS_TEXT_PROPS = {
  variant: 'caption',
  color: 'textSecondary',
  maxScale: MAX_LABEL_SCALE,
} as const;

/** `days` has CHART_DAY_COUNT totals and ends with today. */
export function DailyChart({ days }: { days: DailyTotal[] }) {
  const { t } = useTranslation('sadhana');
  const { formatDayAndMonth } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(TODAY_INDEX);
  const jaapCounts = days.map((day) => day.jaapCount);
  const axisMax = calculateAxisMax(Math.max(...jaapCounts));
  const title = t('chart.title', { dayCount: CHART_DAY_COUNT });

  const formatJaapCount = (jaapCount: number) =>
    t('jaapCount', { jaapCount: formatCount(jaapCount) });

  function formatDayName(dayIndex: number) {
    const day = days[dayIndex];
    return day && dayIndex !== TODAY_INDEX ? formatDayAndMonth(day.localDate, 'short') : t('today');
  }

  const { jaapCount = 0, malaCount = 0, poojaCount = 0 } = days[selectedIndex] ?? {};
  const selectionText = [
    formatDayName(selectedIndex),
    formatJaapCount(jaapCount),
    malaCount > 0 && t('malaCount', { count: malaCount }),
    poojaCount > 0 && t('poojaCount', { count: poojaCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <AppText variant="subtitle">
          {formatJaapCount(jaapCounts.reduce((sum, count) => sum + count, 0))}
        </AppText>
      </View>
      <View
        accessible
        // On iOS, `role="slider"` does not set the trait that lets VoiceOver adjust a value.
        accessibilityRole="adjustable"
        aria-label={title}
        aria-valuetext={selectionText}
        accessibilityActions={[
          { name: 'increment', label: t('chart.nextDay') },
          { name: 'decrement', label: t('chart.previousDay') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          setSelectedIndex(clampDayIndex(selectedIndex + (actionName === 'increment' ? 1 : -1)))
        }
        style={styles.chart}
      >
        <View style={styles.countAxis}>
          {[axisMax, axisMax / 2].map((count) => (
            <View key={count} style={styles.countLabel}>
              <AppText {...AXIS_TEXT_PROPS}>{formatCount(count)}</AppText>
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          <ChartBars
            counts={jaapCounts}
            axisMax={axisMax}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <View style={styles.row}>
            {LABELLED_DAY_INDEXES.map((dayIndex) => (
              <AppText
                key={dayIndex}
                {...AXIS_TEXT_PROPS}
                color={dayIndex === selectedIndex ? 'textAccent' : 'textSecondary'}
              >
                {formatDayName(dayIndex)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <AppText
        aria-hidden
        variant="label"
        color="textAccent"
        align="center"
        maxScale={MAX_LABEL_SCALE}
      >
        {selectionText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  header: { columnGap: spacing.xl },
  chart: { flexDirection: 'row', gap: 6, marginTop: spacing.md },
  // Centres each label on its grid line.
  countAxis: { marginTop: -PLOT_HEIGHT / 4 },
  countLabel: { height: PLOT_HEIGHT / 2, alignItems: 'flex-end', justifyContent: 'center' },
  plot: { flex: 1, gap: spacing.xs },
});
