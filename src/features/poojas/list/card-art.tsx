import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { EmblemId } from '@/catalog';
import { ArchFrame } from '@/components';
import { radii, spacing } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import { getEmblemGradient } from '../emblem-gradient';

const MANDALA_RADIUS = 110;
const PETAL_COUNT = 24;

/** `petalOffset` is an angle in petal widths. */
function formatPoint(radius: number, petalOffset: number): string {
  const angle = (2 * Math.PI * petalOffset) / PETAL_COUNT;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
}

/** A circle of `radius` with pointed petals that reach `tipRadius`. */
function buildPetalRing(radius: number, tipRadius: number, firstOffset: number): string {
  const controlRadius = radius + 0.65 * (tipRadius - radius);
  return Array.from({ length: PETAL_COUNT }, (_, petalIndex) => {
    const offset = firstOffset + petalIndex;
    return [
      `M${formatPoint(radius, offset - 0.5)}`,
      `Q${formatPoint(controlRadius, offset - 0.5)} ${formatPoint(tipRadius, offset)}`,
      `Q${formatPoint(controlRadius, offset + 0.5)} ${formatPoint(radius, offset + 0.5)}Z`,
    ].join('');
  }).join('');
}

/** One path. The Mandala component has over 170 elements, each a native view: too many per card. */
const MANDALA_PATH =
  buildPetalRing(52, 66, 0) + buildPetalRing(68, 86, 0.5) + buildPetalRing(88, 109, 0);

export const CardArt = memo(function CardArt({ emblemId }: { emblemId: EmblemId }) {
  const { colors, isDark } = useTheme();
  const diameter = 2 * MANDALA_RADIUS;
  return (
    <LinearGradient aria-hidden colors={getEmblemGradient(emblemId, isDark)} style={styles.art}>
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-MANDALA_RADIUS} ${-MANDALA_RADIUS} ${diameter} ${diameter}`}
        style={styles.mandala}
      >
        <Path
          d={MANDALA_PATH}
          fill="none"
          stroke={isDark ? colors.hairline : colors.surface}
          strokeOpacity={isDark ? 0.3 : 0.65}
        />
      </Svg>
      <ArchFrame artId={emblemId} width={100} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  art: {
    height: 120,
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  mandala: { position: 'absolute', top: -36 },
});
