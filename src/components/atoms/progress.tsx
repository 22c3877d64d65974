import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clampValue } from '@/styles/clamp-value';
import { radii, type ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** A colour value. Defaults to the theme's border. */
  trackColor?: string;
  thickness?: number;
}

const clampFraction = (fraction: number) => clampValue(fraction || 0, 0, 1);

/** Decorative: the caller states the same figure in words. */
export function ProgressBar({
  fraction,
  color = 'accent',
  trackColor,
  thickness = 6,
}: ProgressProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor ?? colors.border }]}>
      <View
        style={[
          styles.bar,
          { height: thickness, backgroundColor: colors[color] },
          { width: `${clampFraction(fraction) * 100}%` },
        ]}
      />
    </View>
  );
}

/** Fills clockwise from the top, around its children. */
export function ProgressRing({
  fraction,
  color = 'accent',
  trackColor,
  thickness = 3,
  size,
  children,
}: ProgressProps & { size: number; children?: ReactNode }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.ringTrack}>
        <Circle {...circleProps} stroke={trackColor ?? colors.border} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${clampFraction(fraction) * circumference} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.full },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringTrack: { position: 'absolute', pointerEvents: 'none' },
});
