import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { FADE_OPTIONS } from '@/styles/motion';
import { radii } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

/** Content that loads sooner than this never flashes a skeleton. */
const APPEARANCE_DELAY_MS = 200;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = radii.verse }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  useEffect(() => {
    const pulse = withRepeat(withTiming(0.5, FADE_OPTIONS), -1, true);
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withSequence(withTiming(1, FADE_OPTIONS), pulse)));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius, backgroundColor: colors.border }, animatedStyle]}
    />
  );
}
