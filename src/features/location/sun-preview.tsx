import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Skyline } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { getCachedPanchang, type GeoLocation } from '@/panchang';
import { radii, SKY_STOPS, spacing } from '@/styles/theme';
import { useIsCompactLayout } from '@/styles/use-is-compact-layout';
import { useTheme } from '@/styles/theme-context';
import { useNowMs } from '@/time/use-now';
import { getZonedDate } from '@/time/zoned-time';

const MAX_TEXT_SCALE = 1.25;
const SUN_EVENTS = [
  { event: 'sunrise', align: 'left' },
  { event: 'sunset', align: 'right' },
] as const;

/** Today's sunrise and sunset, by which the user can tell that the location is right. */
export function SunPreview({ location }: { location: GeoLocation }) {
  const { t } = useTranslation('location');
  const { formatTime } = useFormatters();
  const { colors, gradients, isDark } = useTheme();
  const isCompact = useIsCompactLayout();
  const panchang = getCachedPanchang(getZonedDate(useNowMs(), location.tz), location);
  const color = isDark ? 'onHero' : 'onGradient';

  return (
    <LinearGradient
      colors={isDark ? gradients.skyNight : gradients.skyMorning}
      locations={SKY_STOPS}
      style={[styles.card, { borderColor: colors.border }]}
    >
      <View style={styles.times}>
        {SUN_EVENTS.map(({ event, align }) => (
          <View key={event} accessible>
            <AppText variant="label" color={color} align={align} maxScale={MAX_TEXT_SCALE}>
              {t(event)}
            </AppText>
            <AppText variant="heading" color={color} align={align} maxScale={MAX_TEXT_SCALE}>
              {panchang[event] === null ? t('noneToday') : formatTime(panchang[event], location.tz)}
            </AppText>
          </View>
        ))}
      </View>
      {!isCompact && <Skyline color={colors.skyline} tileWidth={280} style={styles.skyline} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  skyline: { marginTop: -spacing.gutter },
});
