import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon, Mandala, Skyline } from '@/components';
import { radii, SKY_STOPS } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import type { PictureProps } from './onboarding-page';

const SUN_COLORS = ['#FFFDF0', '#FFEDB0'] as const;
const HORIZON_COLOR = '#FBC484';

export function SkyPicture({ height }: PictureProps) {
  const { colors, gradients, isDark } = useTheme();
  const sunSize = height * 0.27;
  return (
    <View aria-hidden>
      <LinearGradient
        colors={isDark ? gradients.skyNight : gradients.skyMorning}
        locations={SKY_STOPS}
        style={[styles.sky, { height }]}
      >
        <View style={styles.centered}>
          <Mandala size={height * 0.84} color={colors.onHero} opacity={isDark ? 0.18 : 0.8} />
          <LinearGradient
            colors={SUN_COLORS}
            style={[styles.centered, styles.sun, { width: sunSize, height: sunSize }]}
          >
            <Icon name="location" size={sunSize / 2} color={isDark ? 'surfaceAccent' : 'accent'} />
          </LinearGradient>
        </View>
        <Skyline color={colors.skyline} tileWidth={Math.round(height * 0.88)} />
      </LinearGradient>
      <LinearGradient
        colors={[isDark ? colors.background : HORIZON_COLOR, colors.background]}
        style={{ height: height * 0.1 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { justifyContent: 'flex-end', overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sun: { borderRadius: radii.full },
});
