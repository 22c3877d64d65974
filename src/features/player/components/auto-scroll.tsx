import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/styles/theme';

const TOP_PADDING = spacing.sm;

const ScrollContext = createContext<(offset: number) => void>(() => undefined);

/** Keeps what is being recited in view, since a hands-free user cannot scroll. */
export function AutoScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToOffset = useCallback(
    (offset: number) =>
      scrollViewRef.current?.scrollTo({ y: offset - TOP_PADDING, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  return (
    <ScrollView ref={scrollViewRef} persistentScrollbar contentContainerStyle={styles.content}>
      <ScrollContext value={scrollToOffset}>{children}</ScrollContext>
    </ScrollView>
  );
}

/** Scrolls to the top when it becomes active. No View may lie between it and the AutoScrollView. */
export function ScrollTarget({ isActive, style, ...viewProps }: ViewProps & { isActive: boolean }) {
  const scrollToOffset = useContext(ScrollContext);
  const [offset, setOffset] = useState<number | null>(null);
  useEffect(() => {
    if (isActive && offset !== null) scrollToOffset(offset);
  }, [isActive, offset, scrollToOffset]);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.y)}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: TOP_PADDING,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  target: { gap: spacing.sm },
});
