import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppPressable, AppText, Artwork, Glow, useLiveRegion } from '@/components';
import { FADE_OPTIONS } from '@/styles/motion';
import { spacing } from '@/styles/theme';

import { AhutiRing } from './ahuti-ring';

const PULSE_SCALE = 1.15;
const PULSE_OPTIONS = { duration: 200 };
const RESTING_OPACITY = 0.6;
const MIN_AMBIENT_OPACITY = 0.8;
const AMBIENT_OPTIONS = { duration: 2400 };
/** A smaller counter has no room for large digits under the kund. */
const MIN_SIZE_FOR_LARGE_DIGITS = 270;
const MIN_SIZE_FOR_KUND = 130;

interface AhutiCounterProps {
  count: number;
  target: number;
  size: number;
  onPress(): void;
}

/** Scales up with each ahuti, and becomes opaque at the target. */
function FireGlow({ count, target, size }: Omit<AhutiCounterProps, 'onPress'>) {
  const scale = useSharedValue(1);
  const opacity = useSharedValue(RESTING_OPACITY);
  const ambientOpacity = useSharedValue(1);
  const previousCount = useRef(count);

  useEffect(() => {
    ambientOpacity.set(withRepeat(withTiming(MIN_AMBIENT_OPACITY, AMBIENT_OPTIONS), -1, true));
    return () => cancelAnimation(ambientOpacity);
  }, [ambientOpacity]);

  useEffect(() => {
    if (count > previousCount.current) {
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_OPTIONS), withTiming(1, PULSE_OPTIONS)));
    }
    previousCount.current = count;
    opacity.set(withTiming(count === target ? 1 : RESTING_OPACITY, FADE_OPTIONS));
  }, [count, opacity, scale, target]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get() * ambientOpacity.get(),
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Animated.View style={[styles.glow, animatedStyle]}>
      <Glow size={size * 1.25} opacity={0.7} />
    </Animated.View>
  );
}

export function AhutiCounter({ count, target, size, onPress }: AhutiCounterProps) {
  const { t } = useTranslation('player');
  const hasLargeDigits = size >= MIN_SIZE_FOR_LARGE_DIGITS;
  const hasKund = size >= MIN_SIZE_FOR_KUND;
  const label = t('ahuti.counterLabel', { offered: count, target });
  const liveRegionProps = useLiveRegion(label);
  return (
    <AppPressable
      aria-label={label}
      {...liveRegionProps}
      accessibilityHint={t('ahuti.counterHint')}
      onPress={onPress}
      style={[styles.counter, { width: size, height: size }]}
    >
      <FireGlow count={count} target={target} size={size} />
      <AhutiRing count={count} target={target} size={size} />
      {hasKund && <Artwork artId="havan-kund" size={size * 0.58} />}
      <View style={[styles.countRow, hasKund && { marginTop: -size * 0.06 }]}>
        <AppText variant={hasLargeDigits ? 'wordmark' : 'display'} maxScale={1}>
          {count}
        </AppText>
        <AppText variant={hasLargeDigits ? 'heading' : 'label'} maxScale={1}>
          {t('ahuti.target', { target })}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  glow: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  countRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
