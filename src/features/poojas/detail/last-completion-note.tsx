import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { findLastCompletionDate } from '@/database/pooja-completion-repository';
import { useFormatters } from '@/locales/use-formatters';
import { useDeviceDate } from '@/practice/use-device-date';
import { useServices } from '@/services/services-context';
import { spacing } from '@/styles/theme';
import { countDaysBetween } from '@/time/zoned-time';

const KEYS_BY_DAYS_AGO = ['today', 'yesterday'] as const;

/** Renders nothing for a pooja that was never completed. */
export function LastCompletionNote({ poojaId }: { poojaId: string }) {
  const { t } = useTranslation('poojas', { keyPrefix: 'lastCompleted' });
  const { appendYear, formatDayAndMonth } = useFormatters();
  const { database } = useServices();
  const todayDate = useDeviceDate();
  const { data: date } = useQuery({
    queryKey: ['practice', 'lastCompletionDate', poojaId],
    queryFn: () => findLastCompletionDate(database, poojaId),
  });
  if (!date) return null;

  const key = KEYS_BY_DAYS_AGO[countDaysBetween(date, todayDate)] ?? 'onDate';
  return (
    <View style={styles.note}>
      <Icon name="checkmark-circle" size={20} color="success" />
      <AppText variant="label" color="success" style={styles.text}>
        {t(key, { date: appendYear(formatDayAndMonth(date), date, todayDate) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
