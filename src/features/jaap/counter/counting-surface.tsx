import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useLiveRegion } from '@/components';
import type { Clock } from '@/platform/platform-services';
import { usePlatform } from '@/services/services-context';

import { selectTotalCount, type JaapCounter } from './jaap-counter';
import { createTouchTracker } from './touch-tracker';

/** An active pan cancels presses, so a trembling long press on a button must stay below this. */
const PAN_ACTIVATION_DISTANCE = 40;

/** Unlike a Pressable, a gesture reports each finger, also while another rests outside its view. */
function createCountingGesture(clock: Clock, onCount: () => void) {
  const tracker = createTouchTracker();
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onTouchesDown(({ changedTouches }) => {
      for (const { id } of changedTouches) tracker.startTouch(id, clock.getNowMs());
    })
    .onTouchesUp(({ changedTouches }) => {
      for (const { id } of changedTouches) if (tracker.endTouch(id, clock.getNowMs())) onCount();
    })
    .onTouchesCancelled(({ changedTouches }) => {
      for (const { id } of changedTouches) tracker.cancelTouch(id);
    });
}

function CountButton({ counter, children }: { counter: JaapCounter; children: ReactNode }) {
  const { t } = useTranslation('jaap');
  const totalCount = useStore(counter.store, selectTotalCount);
  const goal = useStore(counter.store, (state) => state.session.goal);
  const isPaused = useStore(counter.store, (state) => state.isPaused);
  const label = t('counter.progress', { totalCount, goal });
  const liveRegionProps = useLiveRegion(label);
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={isPaused}
      {...liveRegionProps}
      accessibilityActions={[{ name: 'activate', label: t('counter.addCount') }]}
      onAccessibilityAction={() => counter.addCount()}
      onAccessibilityTap={() => counter.addCount()}
      style={styles.button}
    >
      {children}
    </View>
  );
}

interface CountingSurfaceProps {
  counter: JaapCounter;
  gestureTestId: string;
  style: StyleProp<ViewStyle>;
  /** Hidden from screen readers, which hear the surface as one button. */
  children?: ReactNode;
  /** Reachable by screen readers. A tap on it also counts. */
  accessory?: ReactNode;
}

/** A tap or a swipe anywhere on this view adds one count. */
export function CountingSurface({
  counter,
  gestureTestId,
  style,
  children,
  accessory,
}: CountingSurfaceProps) {
  const { clock } = usePlatform();
  const gesture = useMemo(
    () => createCountingGesture(clock, counter.addCount).withTestId(gestureTestId),
    [clock, counter, gestureTestId],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        <CountButton counter={counter}>
          <View aria-hidden style={styles.content}>
            {children}
          </View>
        </CountButton>
        {accessory}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  // Android hit-tests an Svg path by path, which is slow with 108 beads.
  content: { flex: 1, pointerEvents: 'none' },
});
