import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MoonPhase } from '@/almanac';
import { Artwork } from '@/components';
import { useTheme } from '@/styles/theme-context';

const SUNLIGHT_COLOR = '#FFFBE3';
const BODY_RADIUS = 32;
const HALO_RADII = [86, 66, 47] as const;
const SIZE = 2 * HALO_RADII[0];
const BIRDS_PATH =
  'M137 67q4 -2 7 4q3 -6 7 -4M125 78q3 -1.5 5 3q2 -4.5 5 -3M146 85q2 -1 4 2.5q2 -3.5 4 -2.5';

interface CelestialBodyProps {
  /** The instant whose moon is drawn. Null draws the sun. */
  moonInstantMs: number | null;
  isSkyDark: boolean;
  style: StyleProp<ViewStyle>;
}

export function CelestialBody({ moonInstantMs, isSkyDark, style }: CelestialBodyProps) {
  const { colors } = useTheme();
  const center = { cx: SIZE / 2, cy: SIZE / 2 };
  const isSun = moonInstantMs === null;
  return (
    <View aria-hidden style={[styles.body, style]}>
      <Svg width={SIZE} height={SIZE} style={styles.halo}>
        {HALO_RADII.map((radius) => (
          <Circle
            key={radius}
            {...center}
            r={radius}
            fill={SUNLIGHT_COLOR}
            opacity={isSkyDark ? 0.06 : 0.26}
          />
        ))}
        {!isSkyDark && <Circle {...center} r={BODY_RADIUS} fill={SUNLIGHT_COLOR} />}
        {!isSkyDark && (
          <Path
            d={BIRDS_PATH}
            fill="none"
            stroke={colors.skyline}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {/* On a dark sky, a plain disc would read as a full moon. */}
      {isSun && isSkyDark && <Artwork artId="surya" size={3 * BODY_RADIUS} />}
      {!isSun && <MoonPhase instantMs={moonInstantMs} size={2 * BODY_RADIUS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute' },
});
