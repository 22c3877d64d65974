import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Skeleton, StatusBanner } from '@/components';
import { useStorageUsage } from '@/downloads';
import { useFormatters } from '@/locales/use-formatters';
import { radii, spacing } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

const SEGMENTS = [
  { field: 'poojaBytes', color: 'warning' },
  { field: 'textBytes', color: 'decorativePrimary' },
  { field: 'mantraBytes', color: 'success' },
] as const;

export function StorageSummary() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatBytes } = useFormatters();
  const { colors } = useTheme();
  const { data: usage, isError, refetch } = useStorageUsage();

  if (isError) {
    const action = { label: t('common:retry'), onPress: () => void refetch() };
    return <StatusBanner tone="warning" title={t('downloads.usageFailed')} action={action} />;
  }
  if (!usage) return <Skeleton height={98} />;

  const segments = SEGMENTS.map(({ field, color }) => ({
    field,
    bytes: usage[field],
    backgroundColor: colors[color],
  })).filter(({ bytes }) => bytes > 0);

  return (
    <View style={styles.summary}>
      <View accessible style={styles.total}>
        <AppText variant="display">{formatBytes(usage.totalBytes)}</AppText>
        <AppText color="textSecondary">{t('downloads.usage')}</AppText>
      </View>
      <View style={[styles.bar, segments.length === 0 && { backgroundColor: colors.border }]}>
        {segments.map(({ field, bytes, backgroundColor }) => (
          <View key={field} style={[styles.segment, { flexGrow: bytes, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ field, bytes, backgroundColor }) => (
          <View key={field} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="bodySmall" color="textSecondary">
              {t(`downloads.${field}`, { size: formatBytes(bytes) })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  bar: { height: 14, flexDirection: 'row', gap: 3, borderRadius: 5 },
  segment: { width: spacing.sm, borderRadius: 5 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radii.full },
});
