import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ProgressRing } from '@/components';
import { useTheme } from '@/styles/theme-context';

const MAX_SEGMENT_COUNT = 21;
const THICKNESS = 9;
/** Includes the round caps of two segments. */
const SEGMENT_GAP = THICKNESS + 5;

interface AhutiRingProps {
  count: number;
  target: number;
  size: number;
}

function SegmentedRing({ count, target, size }: AhutiRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - THICKNESS / 2;
  const circumference = 2 * Math.PI * radius;
  const firstAngleDeg = -90 + (180 * SEGMENT_GAP) / circumference;
  return (
    <Svg width={size} height={size}>
      {Array.from({ length: target }, (_, index) => (
        <Circle
          key={index}
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={index < count ? colors.accent : colors.border}
          strokeWidth={THICKNESS}
          strokeLinecap="round"
          strokeDasharray={`${circumference / target - SEGMENT_GAP} ${circumference}`}
          transform={`rotate(${firstAngleDeg + (360 * index) / target} ${center} ${center})`}
        />
      ))}
    </Svg>
  );
}

/** One segment per ahuti, or a continuous ring for a single ahuti or many. Absolutely positioned. */
export function AhutiRing({ count, target, size }: AhutiRingProps) {
  return (
    <View aria-hidden style={styles.ring}>
      {target > 1 && target <= MAX_SEGMENT_COUNT ? (
        <SegmentedRing count={count} target={target} size={size} />
      ) : (
        <ProgressRing fraction={count / target} size={size} thickness={THICKNESS} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', pointerEvents: 'none' } });
