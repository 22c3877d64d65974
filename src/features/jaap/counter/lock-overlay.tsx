import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '@/components';
import { usePlatform } from '@/services/services-context';
import { spacing } from '@/styles/theme';

import { CountingSurface } from './counting-surface';
import type { JaapCounter } from './jaap-counter';

/** A higher opacity would put the contrast of secondary text below 4.5. */
const DIMMING_COLOR = 'rgba(0, 0, 0, 0.25)';
const UNLOCK_PRESS_DURATION_MS = 1500;
const MAX_HINT_SCALE = 1.3;

/** Covers the screen, so that every touch counts. Only a long press on the lock removes it. */
export function LockOverlay({ counter, onUnlock }: { counter: JaapCounter; onUnlock(): void }) {
  const { t } = useTranslation('jaap', { keyPrefix: 'lock' });
  const { haptics } = usePlatform();
  const insets = useSafeAreaInsets();

  function unlockScreen() {
    haptics.playPulse('medium');
    onUnlock();
  }

  return (
    <CountingSurface
      counter={counter}
      gestureTestId="lock-overlay"
      style={styles.overlay}
      accessory={
        <>
          <IconButton
            icon="lock-closed"
            label={t('unlock')}
            color="textAccent"
            hasSurface
            size={60}
            delayLongPress={UNLOCK_PRESS_DURATION_MS}
            onLongPress={unlockScreen}
            // A screen reader's activation is deliberate, so it needs no long press.
            accessibilityActions={[{ name: 'activate', label: t('unlock') }]}
            onAccessibilityAction={unlockScreen}
            onAccessibilityTap={unlockScreen}
            style={[styles.unlockButton, { top: insets.top }]}
          />
          <View style={[styles.hint, { bottom: insets.bottom + spacing.xxl }]}>
            <AppText variant="heading" align="center" maxScale={MAX_HINT_SCALE}>
              {t('title')}
            </AppText>
            <AppText color="textSecondary" align="center" maxScale={MAX_HINT_SCALE}>
              {t('hint')}
            </AppText>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: DIMMING_COLOR },
  unlockButton: { position: 'absolute', right: spacing.sm },
  hint: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
});
