import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getCueFraction, usePlaybackState, usePlaybackStatus, type PlaybackState } from '@/audio';
import { AppPressable, Icon, ProgressRing } from '@/components';
import { radii } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

const BUTTON_SIZE = 80;
const RING_PROPS = { size: 96, thickness: 4 };
/** Limits how often the ring's SVG is redrawn, which is slow on Android. */
const RING_STEP_COUNT = 100;
/** Every clip loads briefly, which is not shown as buffering. */
const BUFFERING_DELAY_MS = 400;

const APPEARANCES = {
  idle: { icon: 'play', labelKey: 'audio:play' },
  paused: { icon: 'play', labelKey: 'audio:play' },
  loading: { icon: 'pause', labelKey: 'audio:pause' },
  playing: { icon: 'pause', labelKey: 'audio:pause' },
  failed: { icon: 'refresh', labelKey: 'audioFailed.retryLabel' },
} as const;

function getAudibleFraction(state: PlaybackState): number {
  if (state.cue?.type === 'silence' || state.cue?.type === 'sound') return 1;
  return Math.round(getCueFraction(state) * RING_STEP_COUNT) / RING_STEP_COUNT;
}

function AudioRing({ requestId }: { requestId: string }) {
  return (
    <ProgressRing {...RING_PROPS} fraction={usePlaybackState(requestId, getAudibleFraction)} />
  );
}

function BufferingArc() {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const angleDeg = useSharedValue(0);
  useEffect(() => {
    opacity.set(withDelay(BUFFERING_DELAY_MS, withTiming(1), ReduceMotion.Never));
    angleDeg.set(withRepeat(withTiming(360, { duration: 1000, easing: Easing.linear }), -1));
    return () => cancelAnimation(angleDeg);
  }, [angleDeg, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={[styles.overlay, animatedStyle]}>
      <ProgressRing {...RING_PROPS} fraction={0.25} />
    </Animated.View>
  );
}

export function PlayButton({ requestId, onPress }: { requestId: string; onPress(): void }) {
  const { t } = useTranslation(['player', 'audio']);
  const styles = useStyles();
  const status = usePlaybackStatus(requestId);
  const { icon, labelKey } = APPEARANCES[status];
  return (
    <AppPressable
      aria-label={t(labelKey)}
      aria-busy={status === 'loading'}
      onPress={onPress}
      style={styles.button}
    >
      <AudioRing requestId={requestId} />
      {status === 'loading' && <BufferingArc />}
      <View style={[styles.overlay, styles.disc]}>
        <Icon name={icon} size={38} color="onAccent" />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
