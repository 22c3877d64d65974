import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/almanac';
import { ContentRow, Icon, IconButton } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { usePlatform } from '@/services/services-context';
import { countDaysBetween, getZonedDate, getZonedTime, type IsoDate } from '@/time/zoned-time';

import { resolvePlannedStartMs } from './planned-start';

const KEYS_BY_DAYS_AHEAD = ['today', 'tomorrow'] as const;

export interface PlannedStartProps {
  /** Null, or an instant that is not in the future, means now. */
  plannedStartMs: number | null;
  onPlannedStartChange(plannedStartMs: number | null): void;
}

interface PlannedStartRowProps extends PlannedStartProps {
  /** The next date of a weekly or a festival pooja. */
  scheduledDate: IsoDate | undefined;
}

export function PlannedStartRow({
  plannedStartMs,
  onPlannedStartChange,
  scheduledDate,
}: PlannedStartRowProps) {
  const { t } = useTranslation('poojas', { keyPrefix: 'plannedStart' });
  const { formatDate, formatTime } = useFormatters();
  const { Picker } = usePlatform().timePicker;
  const { nowMs, tz, date } = useToday();
  // A choice is resolved against this instant, so a minute spent in the picker is not "past".
  const [pickerOpenedAtMs, setPickerOpenedAtMs] = useState<number | null>(null);

  const startMs = Math.max(plannedStartMs ?? nowMs, nowMs);
  const isPlanned = startMs > nowMs;
  const startDate = getZonedDate(startMs, tz);
  const dayKey = KEYS_BY_DAYS_AHEAD[countDaysBetween(date, startDate)] ?? 'later';
  return (
    <>
      <ContentRow
        leading={<Icon name="alarm-outline" size={26} color="textGold" />}
        title={t('title')}
        detail={t(isPlanned ? dayKey : 'now', {
          date: formatDate(startDate, 'short'),
          time: formatTime(startMs, tz),
        })}
        detailColor={isPlanned ? 'textAccent' : 'textSecondary'}
        onPress={() => setPickerOpenedAtMs(nowMs)}
        trailing={
          isPlanned ? (
            <IconButton
              icon="close-circle-outline"
              color="textSecondary"
              label={t('clear')}
              onPress={() => onPlannedStartChange(null)}
            />
          ) : undefined
        }
      />
      {pickerOpenedAtMs !== null && (
        <Picker
          value={getZonedTime(startMs, tz)}
          onCancel={() => setPickerOpenedAtMs(null)}
          onConfirm={(time) => {
            setPickerOpenedAtMs(null);
            onPlannedStartChange(resolvePlannedStartMs(time, pickerOpenedAtMs, tz, scheduledDate));
          }}
        />
      )}
    </>
  );
}
