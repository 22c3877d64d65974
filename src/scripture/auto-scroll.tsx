import { LinearGradient } from 'expo-linear-gradient';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getCueFraction, usePlaybackState } from '@/audio';
import { spacing } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import {
  calculateEndMargin,
  calculateLineOffset,
  calculateScrollOffset,
  type RecitedLines,
} from './scroll-offset';

const TOP_PADDING = spacing.sm;
const BOTTOM_PADDING = spacing.lg;

const AutoScrollContext = createContext({
  requestId: '',
  viewportHeight: 0,
  scrollToOffset: (_offset: number): void => undefined,
});

interface AutoScrollViewProps {
  requestId: string;
  /** A change scrolls to the top. */
  resetKey?: string;
  children: ReactNode;
}

/** Keeps what request `requestId` is playing in view, since a hands-free user cannot scroll. */
export function AutoScrollView({ requestId, resetKey, children }: AutoScrollViewProps) {
  const { background } = useTheme().colors;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const scrollToOffset = useCallback(
    (offset: number) =>
      scrollViewRef.current?.scrollTo({ y: offset - TOP_PADDING, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const context = useMemo(
    () => ({ requestId, viewportHeight, scrollToOffset }),
    [requestId, scrollToOffset, viewportHeight],
  );
  // Runs before the effect of a ScrollTarget, whose offset takes precedence.
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  const transparentBackground = `${background}00`;

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height - TOP_PADDING - BOTTOM_PADDING)
        }
        contentContainerStyle={styles.content}
      >
        <AutoScrollContext value={context}>{children}</AutoScrollContext>
      </ScrollView>
      <LinearGradient
        colors={[background, transparentBackground]}
        style={[styles.fade, styles.topFade]}
      />
      <LinearGradient
        colors={[transparentBackground, background]}
        style={[styles.fade, styles.bottomFade]}
      />
    </View>
  );
}

interface ScrollTargetProps extends ViewProps {
  isActive: boolean;
  /** Nothing follows it in the AutoScrollView. */
  isLast?: boolean;
  /** The part of its height, from the top, that the current cue reads out. */
  spokenFraction?: number;
  /** Replaces `spokenFraction` when each cue is one line. `y` is relative to the target. */
  lines?: RecitedLines;
}

/** Is kept in view while `isActive`. No View may lie between it and the AutoScrollView. */
export function ScrollTarget(props: ScrollTargetProps) {
  const { isActive, isLast = false, spokenFraction = 0, lines, style, ...viewProps } = props;
  const { requestId, viewportHeight, scrollToOffset } = useContext(AutoScrollContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const offset = usePlaybackState(requestId, (state) => {
    if (!isActive || !layout) return null;
    if (lines) return calculateLineOffset({ ...lines, y: layout.y + lines.y }, viewportHeight);
    return calculateScrollOffset(layout, viewportHeight, getCueFraction(state) * spokenFraction);
  });
  useEffect(() => {
    if (offset !== null) scrollToOffset(offset);
  }, [offset, scrollToOffset]);
  const marginBottom =
    isLast && layout
      ? calculateEndMargin({ ...layout, y: layout.y - TOP_PADDING }, viewportHeight)
      : 0;

  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.target, { marginBottom }, style]}
    />
  );
}

/** The approximate part of a verse card that its original takes. */
export const ORIGINAL_HEIGHT_FRACTION = 0.45;

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: TOP_PADDING,
    paddingBottom: BOTTOM_PADDING,
    paddingHorizontal: spacing.gutter,
  },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { top: 0, height: TOP_PADDING },
  bottomFade: { bottom: 0, height: BOTTOM_PADDING },
  target: { gap: spacing.sm },
});
