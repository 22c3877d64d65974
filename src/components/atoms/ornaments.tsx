import { memo, useId } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import DividerSvg from '@assets/art/ornament-divider.svg';
import MandalaSvg from '@assets/art/ornament-mandala.svg';
import SkylineSvg from '@assets/art/ornament-temple-skyline.svg';
import ToranSvg from '@assets/art/ornament-toran.svg';
import { useTheme } from '@/styles/theme-context';

interface RadialOrnamentProps {
  size: number;
  /** Must be opaque: the shapes overlap, so a translucent colour shows seams. */
  color?: string;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
}

/** Absolutely positioned: a parent that centres its children centres it behind them. */
export const Mandala = memo(function Mandala({
  size,
  color,
  opacity = 0.3,
  style,
}: RadialOrnamentProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.backdrop, { opacity }, style]}>
      <MandalaSvg width={size} height={size} color={color ?? colors.hairline} />
    </View>
  );
});

/** Absolutely positioned, like Mandala. */
export const Glow = memo(function Glow({
  size,
  color,
  opacity = 0.45,
  style,
}: RadialOrnamentProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const radius = size / 2;
  return (
    <View aria-hidden style={[styles.backdrop, style]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color ?? colors.glow} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color ?? colors.glow} stopOpacity={opacity * 0.4} />
            <Stop offset={1} stopColor={color ?? colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

export function OrnamentDivider() {
  return (
    <View aria-hidden style={styles.divider}>
      <DividerSvg width={140} height={12} color={useTheme().colors.hairline} />
    </View>
  );
}

interface SkylineProps {
  color: string;
  tileWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** Temple silhouettes, centred and repeated across the parent's width. */
export const Skyline = memo(function Skyline({ color, tileWidth = 330, style }: SkylineProps) {
  const sideTileCount = Math.ceil((useWindowDimensions().width - tileWidth) / 2 / tileWidth);
  return (
    <View aria-hidden style={[styles.skyline, style]}>
      {Array.from({ length: 1 + 2 * sideTileCount }, (_, tileIndex) => (
        <View key={tileIndex} style={styles.skylineTile}>
          <SkylineSvg width={tileWidth} height={(tileWidth * 120) / 390} color={color} />
        </View>
      ))}
    </View>
  );
});

/** A marigold garland as wide as the screen. */
export const Toran = memo(function Toran({ style }: { style?: StyleProp<ViewStyle> }) {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.toran, style]}>
      <ToranSvg width={width} height={(width * 56) / 390} />
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
  divider: { alignSelf: 'center' },
  skyline: {
    flexDirection: 'row',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The overlap hides the antialiased edges between tiles and along the bottom.
  skylineTile: { marginHorizontal: -0.5, marginBottom: -1 },
  toran: { pointerEvents: 'none' },
});
