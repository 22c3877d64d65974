import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText, type AppTextProps } from './app-text';

/**
 * Has screen readers announce each change of `message`. Android does so for the view that takes the
 * returned props, which must not be collapsable. iOS has no live regions.
 */
export function useLiveRegion(message: string | undefined, { announcesOnMount = false } = {}) {
  const previousMessageRef = useRef(announcesOnMount ? undefined : message);
  useEffect(() => {
    if (Platform.OS === 'ios' && message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
  // Text ignores `aria-live`.
  return { accessibilityLiveRegion: 'polite' } as const;
}

/** Text whose changes are announced by screen readers. */
export function LiveText(textProps: AppTextProps & { children: string | number }) {
  const liveRegionProps = useLiveRegion(String(textProps.children));
  return <AppText {...liveRegionProps} {...textProps} />;
}
