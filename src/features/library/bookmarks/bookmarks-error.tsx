import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusBanner } from '@/components';
import { spacing } from '@/styles/theme';

export function BookmarksError({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <StatusBanner
      tone="warning"
      icon="alert-circle-outline"
      title={t('loadFailed')}
      action={{ label: t('retry'), onPress: () => onRetry() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.gutter } });
