import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Glow } from '@/components';
import { radii } from '@/styles/theme';

import { BeadLayer } from './bead-layer';
import type { BeadPosition } from './mala-geometry';

const MOVE_OPTIONS = { duration: 140 };
const RIM_COLOR = '#FFF1C9';
const RIM_SIZE = 31;
const BEAD_SCALE = 1.45;
const CENTERED_BEAD = [{ x: RIM_SIZE / 2, y: RIM_SIZE / 2, angleDeg: 0 }];

/** The enlarged bead. It moves by a view transform, so its Svg is never redrawn. */
export function CurrentBead({ position: { x, y, angleDeg } }: { position: BeadPosition }) {
  const movementStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, MOVE_OPTIONS) },
      { translateY: withTiming(y, MOVE_OPTIONS) },
    ],
  }));
  const beadTransform = [{ rotate: `${angleDeg}deg` }, { scale: BEAD_SCALE }];
  return (
    <Animated.View style={[styles.frame, movementStyle]}>
      <Glow size={84} opacity={0.95} />
      <View style={[StyleSheet.absoluteFill, { transform: beadTransform }]}>
        <BeadLayer positions={CENTERED_BEAD} palette="counted" />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -RIM_SIZE / 2,
    top: -RIM_SIZE / 2,
    width: RIM_SIZE,
    height: RIM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rim: { borderRadius: radii.full, borderWidth: 2, borderColor: RIM_COLOR },
});
