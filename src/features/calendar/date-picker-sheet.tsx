import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampDate, useToday } from '@/almanac';
import {
  ActionButton,
  AppPressable,
  AppText,
  IconButton,
  LiveText,
  OptionsSheet,
} from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';
import { parseIsoDate, type IsoDate } from '@/time/zoned-time';

import { getMonthStart, listMonthDates } from './calendar-dates';
import { CalendarGrid, MAX_CELL_TEXT_SCALE } from './calendar-grid';

const STEPS = {
  previousDecade: { icon: 'play-back-outline', monthOffset: -120 },
  previousYear: { icon: 'chevron-back', monthOffset: -12 },
  previousMonth: { icon: 'chevron-back', monthOffset: -1 },
  nextMonth: { icon: 'chevron-forward', monthOffset: 1 },
  nextYear: { icon: 'chevron-forward', monthOffset: 12 },
  nextDecade: { icon: 'play-forward-outline', monthOffset: 120 },
} as const;

interface DatePickerSheetProps {
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
  onClose(): void;
}

/** Open while it is mounted. Unlike the system's picker, it follows the app's language. */
export function DatePickerSheet({ selectedDate, onSelect, onClose }: DatePickerSheetProps) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatMonth } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const { year, month } = parseIsoDate(monthStart);

  const renderStepButton = (step: keyof typeof STEPS) => (
    <IconButton
      icon={STEPS[step].icon}
      label={t(`steps.${step}`)}
      onPress={() =>
        setMonthStart(getMonthStart(clampDate(getMonthStart(monthStart, STEPS[step].monthOffset))))
      }
    />
  );

  return (
    <OptionsSheet isOpen title={t('chooseDate')} onClose={onClose}>
      <View style={styles.stepper}>
        {renderStepButton('previousDecade')}
        {renderStepButton('previousYear')}
        <LiveText variant="subtitle" align="center" style={styles.stepperValue}>
          {year}
        </LiveText>
        {renderStepButton('nextYear')}
        {renderStepButton('nextDecade')}
      </View>
      <View style={styles.stepper}>
        {renderStepButton('previousMonth')}
        <LiveText variant="subtitle" align="center" style={styles.stepperValue}>
          {formatMonth(month)}
        </LiveText>
        {renderStepButton('nextMonth')}
      </View>
      <View style={styles.grid}>
        <CalendarGrid monthStart={monthStart}>
          {listMonthDates(monthStart).map((date) => (
            <AppPressable
              key={date}
              aria-label={`${formatDate(date)} ${year}`}
              aria-selected={date === selectedDate}
              onPress={() => onSelect(date)}
              style={[styles.cell, date === selectedDate && styles.selectedCell]}
            >
              <AppText
                variant="bodyStrong"
                color={date === selectedDate ? 'onAccent' : 'textPrimary'}
                maxScale={MAX_CELL_TEXT_SCALE}
              >
                {parseIsoDate(date).day}
              </AppText>
            </AppPressable>
          ))}
        </CalendarGrid>
      </View>
      <ActionButton variant="tonal" label={t('goToToday')} onPress={() => onSelect(today.date)} />
    </OptionsSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  stepperValue: { flex: 1 },
  // Holds six weeks and the header, so that the steppers do not move between months.
  grid: { minHeight: 7 * MIN_TOUCH_SIZE, marginHorizontal: -spacing.sm },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
