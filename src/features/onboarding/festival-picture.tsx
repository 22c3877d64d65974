import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppIconSvg from '@assets/art/app-icon.svg';
import { AppText, Artwork, Card, Mandala, Toran } from '@/components';
import { spacing } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import type { PictureProps } from './onboarding-page';

const APP_ICON_SIZE = 44;
const TORAN_AND_ALERT_HEIGHT = 152;
/** The kalash is omitted when the picture has no room for its minimum size. */
const KALASH_SIZE_RANGE = { min: 72, max: 228 };

/** An illustration of a notification, so its text does not scale. */
function ExampleAlert() {
  const { t } = useTranslation('onboarding');
  return (
    <Card isRaised style={styles.alert}>
      <View style={styles.appIcon}>
        <AppIconSvg width={APP_ICON_SIZE} height={APP_ICON_SIZE} />
      </View>
      <View style={styles.alertText}>
        <View style={styles.alertHeader}>
          <AppText variant="bodyStrong" maxScale={1} style={styles.alertText}>
            {t('reminders.example.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxScale={1}>
            {t('reminders.example.time')}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="textSecondary" maxScale={1}>
          {t('reminders.example.body')}
        </AppText>
      </View>
    </Card>
  );
}

export function FestivalPicture({ height }: PictureProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const kalashSize = Math.min(KALASH_SIZE_RANGE.max, height - insets.top - TORAN_AND_ALERT_HEIGHT);
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.surfaceAccent, colors.background]}
      locations={[0.3, 1]}
      style={[styles.picture, { height, paddingTop: insets.top, marginBottom: height * 0.07 }]}
    >
      <Toran style={styles.toran} />
      {kalashSize >= KALASH_SIZE_RANGE.min && (
        <View style={styles.kalash}>
          <Mandala size={kalashSize * 1.4} />
          <Artwork artId="kalash" size={kalashSize} />
        </View>
      )}
      <ExampleAlert />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  picture: { justifyContent: 'space-between' },
  toran: { zIndex: 1 },
  kalash: { alignItems: 'center', justifyContent: 'center' },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  appIcon: { borderRadius: 10, overflow: 'hidden' },
  alertHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  alertText: { flex: 1 },
});
