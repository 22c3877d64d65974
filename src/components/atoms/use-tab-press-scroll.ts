import { useScrollToTop } from 'expo-router';
import { useRef, type RefObject } from 'react';
import type { ScrollView, SectionList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Scrollable = ScrollView | Pick<SectionList, 'getScrollResponder'>;

/** Scrolls to the top when the active tab is pressed. `useScrollToTop` alone always animates. */
export function useTabPressScroll(scrollableRef: RefObject<Scrollable | null>) {
  const animated = !useReducedMotion();
  function scrollToTop() {
    const scrollable = scrollableRef.current;
    if (!scrollable) return;
    const scrollView = 'scrollTo' in scrollable ? scrollable : scrollable.getScrollResponder();
    scrollView?.scrollTo({ y: 0, animated });
  }
  useScrollToTop(useRef({ scrollToTop }));
}
