import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionButton, OptionsSheet } from '@/components';
import { useTheme } from '@/styles/theme-context';
import type { ClockTime } from '@/time/zoned-time';

import type { TimePickerProps, TimePickerService } from '../platform-services';

// The picker only edits an hour and a minute, so it works in UTC, which has no clock changes.
const convertToDate = ({ hour, minute }: ClockTime) => new Date(Date.UTC(2000, 0, 1, hour, minute));
const convertToTime = (date: Date) => ({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });

/** Android shows the picker as a system dialog with its own buttons. */
function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  // The dialog resets to `value` whenever a prop changes, so the element is created once.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode="time"
      timeZoneName="UTC"
      value={convertToDate(value)}
      onValueChange={(_event, date) => onConfirm(convertToTime(date))}
      onDismiss={onCancel}
      onError={onCancel}
    />
  ));
  return dialog;
}

function IosTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => convertToDate(value));
  return (
    <OptionsSheet isOpen title={t('chooseTime')} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName="UTC"
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
      />
      <ActionButton label={t('done')} onPress={() => onConfirm(convertToTime(date))} />
    </OptionsSheet>
  );
}

export const timePicker: TimePickerService = {
  Picker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
};
