import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Artwork, Glow, Skyline } from '@/components';
import { useTheme } from '@/styles/theme-context';

import { ARC_HEIGHT, getArcHalfWidth, getArcPoint, SUN_RADIUS } from './sun-arc-layout';

export type FractionRange = { start: number; end: number };

const PERIOD_STROKE_WIDTH = 9;
const DRAWING_HEIGHT = ARC_HEIGHT + PERIOD_STROKE_WIDTH;
const SKYLINE_WIDTH = 210;

interface SunArcDrawingProps {
  width: number;
  /** Null while the sun is not on this date's arc. */
  sunFraction: number | null;
  abhijit: FractionRange | null;
  rahuKaal: FractionRange;
}

export function SunArcDrawing({ width, sunFraction, abhijit, rahuKaal }: SunArcDrawingProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const sun = sunFraction === null ? null : getArcPoint(sunFraction, width);

  function createArcPath({ start, end }: FractionRange): string {
    const [from, to] = [start, end].map((fraction) => {
      const { x, altitude } = getArcPoint(fraction, width);
      return `${x} ${DRAWING_HEIGHT - altitude}`;
    });
    return `M${from}A${getArcHalfWidth(width)} ${ARC_HEIGHT} 0 0 1 ${to}`;
  }

  const strokeProps = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeWidth: PERIOD_STROKE_WIDTH,
  } as const;
  return (
    <View>
      <Svg width={width} height={DRAWING_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Path
          d={createArcPath({ start: 0, end: 1 })}
          fill={`url(#${gradientId})`}
          stroke={colors.hairline}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="1 6"
        />
        {sunFraction !== null && (
          <Path
            {...strokeProps}
            d={createArcPath({ start: 0, end: sunFraction })}
            stroke={colors.decorativePrimary}
            strokeWidth={3}
          />
        )}
        {abhijit && <Path {...strokeProps} d={createArcPath(abhijit)} stroke={colors.success} />}
        <Path {...strokeProps} d={createArcPath(rahuKaal)} stroke={colors.warning} />
      </Svg>
      <Skyline color={colors.hairline} tileWidth={SKYLINE_WIDTH} style={styles.skyline} />
      {sun && (
        <View style={[styles.sun, { left: sun.x - SUN_RADIUS, bottom: sun.altitude - SUN_RADIUS }]}>
          <Glow size={4 * SUN_RADIUS} opacity={0.7} />
          <Artwork artId="surya" size={2 * SUN_RADIUS} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: SKYLINE_WIDTH,
    opacity: 0.6,
  },
  sun: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
