import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 16;
/** A fade is kept under reduced motion. */
const FADE_OPTIONS = { duration: 240, reduceMotion: ReduceMotion.Never };

/** Fades and slides its children in when it mounts. */
export function StepTransition({ children }: PropsWithChildren) {
  const slideDistance = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, FADE_OPTIONS)), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * slideDistance }],
  }));
  return <Animated.View style={[styles.container, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
