import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Tracks whether the scroll view that receives `scrollProps` has moved beyond `thresholdOffset`. */
export function useScrollThreshold(thresholdOffset: number) {
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) =>
      setIsPastThreshold(nativeEvent.contentOffset.y > thresholdOffset),
  };
  return { isPastThreshold, scrollProps };
}
