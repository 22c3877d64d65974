import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon, IconButton } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';
import type { IsoDate } from '@/time/zoned-time';

import { DatePickerSheet } from './date-picker-sheet';
import { useCalendarFormatters } from './use-calendar-formatters';

interface DateNavigatorProps {
  date: IsoDate;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: -1 | 1): void;
  onPickDate(date: IsoDate): void;
}

/** Two arrows around the month of `date`, which opens the date picker. */
export function DateNavigator({
  date,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
  onPickDate,
}: DateNavigatorProps) {
  const { t } = useTranslation('calendar');
  const { formatMonthAndYear } = useCalendarFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(pickedDate: IsoDate) {
    setIsPickerOpen(false);
    onPickDate(pickedDate);
  }

  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={previousLabel} hasSurface onPress={() => onStep(-1)} />
      <AppPressable
        accessibilityHint={t('chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.pickerButton}
      >
        <View style={styles.row}>
          <AppText variant="heading" maxScale={1.15}>
            {formatMonthAndYear(date)}
          </AppText>
          <Icon name="caret-down" size={14} color="textAccent" />
        </View>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" color="textSecondary" align="center" maxScale={1.3}>
            {subtitle}
          </AppText>
        )}
      </AppPressable>
      <IconButton icon="chevron-forward" label={nextLabel} hasSurface onPress={() => onStep(1)} />
      {isPickerOpen && (
        <DatePickerSheet
          selectedDate={date}
          onSelect={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pickerButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
