import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Artwork, Glow, Mandala } from '@/components';
import type { ArtId } from '@/styles/artwork';
import { FADE_OPTIONS } from '@/styles/motion';

export function CompletionPicture({ artId, size }: { artId: ArtId; size: number }) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, FADE_OPTIONS)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.picture, { height: size }, animatedStyle]}>
      <Glow size={size} opacity={0.3} />
      <Mandala size={size} />
      <Artwork artId={artId} size={size * 0.66} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', justifyContent: 'center' } });
