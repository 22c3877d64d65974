import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton, EmptyState, ScreenScrollView } from '@/components';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

interface RecoveryScreenProps {
  reason: 'startupError' | 'eraseError' | 'renderError';
  onRetry(): void;
}

/** Needs neither the services nor the router, since either may be what failed. */
export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState artId="diya" title={t(`${reason}.title`)} message={t(`${reason}.message`)}>
          <ActionButton icon="refresh" label={t('retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
