import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDuringPeriod } from '@/almanac';
import { AppText, Icon, SegmentedControl, StatusBanner } from '@/components';
import { getDayChoghadiya, getNightChoghadiya } from '@/panchang';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';

import { TermButton } from '../glossary';
import { ChoghadiyaRow } from './choghadiya-row';
import type { DaySectionProps } from './day-section-props';

const DAY_HALVES = ['day', 'night'] as const;

type DayHalf = (typeof DAY_HALVES)[number];

export function ChoghadiyaSection({ panchang, nowMs, tz }: DaySectionProps) {
  const { t } = useTranslation('calendar');
  const periodsByHalf = { day: getDayChoghadiya(panchang), night: getNightChoghadiya(panchang) };
  const isNight = periodsByHalf.night.some((period) => isDuringPeriod(nowMs, period));
  const [chosenHalf, setChosenHalf] = useState<DayHalf | null>(null);
  const half = chosenHalf ?? (isNight ? 'night' : 'day');
  const periods = periodsByHalf[half];

  return (
    <>
      <View style={styles.header}>
        <TermButton termId="choghadiya" style={styles.title}>
          <AppText variant="heading">{t('terms.choghadiya.name')}</AppText>
          <Icon name="information-circle-outline" size={18} color="textSecondary" />
        </TermButton>
        <SegmentedControl<DayHalf>
          label={t('terms.choghadiya.name')}
          options={DAY_HALVES.map((value) => ({ value, label: t(`choghadiya.${value}`) }))}
          selectedValue={half}
          onSelect={setChosenHalf}
          style={styles.halves}
        />
      </View>
      <View>
        {periods.map((period) => (
          <ChoghadiyaRow
            key={period.startMs}
            period={period}
            date={panchang.date}
            nowMs={nowMs}
            tz={tz}
          />
        ))}
        {periods.length === 0 && <StatusBanner tone="info" title={t('choghadiya.noNight')} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  halves: { minWidth: 152 },
});
