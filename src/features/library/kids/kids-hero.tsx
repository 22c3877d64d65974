import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText, Artwork } from '@/components';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

const LANDSCAPE_COLORS = {
  light: { sky: ['#C2E3F0', '#F1F3DC'], sun: '#FFE9A8', cloud: '#F7FBFA', hill: '#BFDF9F' },
  dark: { sky: ['#1B2750', '#2A2545'], sun: '#4A3D5C', cloud: '#3A4470', hill: '#25402F' },
} as const;

const CLOUD_PATH = 'M10 34a10 10 0 0 1 0-20a15 15 0 0 1 29-4a12 12 0 0 1 19 4h2a10 10 0 0 1 0 20Z';
const HILL_PATH = 'M0 22C60 0 120 0 180 12S310 34 390 4V60H0Z';
const GROUND_PATH = 'M0 48C70 30 130 32 200 42S320 54 390 44V61H0Z';

export function useLandscapeColors() {
  return LANDSCAPE_COLORS[useTheme().isDark ? 'dark' : 'light'];
}

export function KidsHero() {
  const { t } = useTranslation('library', { keyPrefix: 'kids' });
  const { colors } = useTheme();
  const { sky, sun, cloud, hill } = useLandscapeColors();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={sky} style={[styles.hero, { paddingTop: insets.top }]}>
      <View aria-hidden style={[styles.cloud, { top: insets.top + spacing.lg }]}>
        <Svg width={72} height={36} viewBox="-1 -2 72 36">
          <Path d={CLOUD_PATH} fill={cloud} />
        </Svg>
      </View>
      {!isLargeText && <View style={[styles.sun, { backgroundColor: sun }]} />}
      <View aria-hidden style={styles.hills}>
        <Svg width="100%" height={60} viewBox="0 0 390 60" preserveAspectRatio="none">
          <Path d={HILL_PATH} fill={hill} />
          <Path d={GROUND_PATH} fill={colors.background} />
        </Svg>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          {t('title')}
        </AppText>
        <AppText variant="bodyLarge">{t('tagline')}</AppText>
      </View>
      {!isLargeText && (
        <View style={styles.art}>
          <Artwork artId="kids" size={148} />
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.md,
    paddingLeft: spacing.gutter,
  },
  cloud: { position: 'absolute', left: '33%' },
  sun: {
    position: 'absolute',
    right: 10,
    bottom: 30,
    width: 148,
    height: 148,
    borderRadius: radii.full,
  },
  hills: { position: 'absolute', right: 0, bottom: -1, left: 0 },
  text: { flex: 1, paddingTop: 52, paddingBottom: 60, paddingRight: spacing.lg },
  art: { alignSelf: 'flex-end', marginRight: spacing.md, marginBottom: spacing.xl },
});
