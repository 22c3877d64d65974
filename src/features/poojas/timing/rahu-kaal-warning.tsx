import { StyleSheet } from 'react-native';

import { findRahuKaalAt, RahuKaalBanner, useToday } from '@/almanac';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

/** Renders nothing unless a future `plannedStartMs`, or the current time, is in Rahu Kaal. */
export function RahuKaalWarning({ plannedStartMs }: { plannedStartMs: number | null }) {
  const { nowMs, location } = useToday();
  const isLargeText = useIsLargeText();
  const startMs = Math.max(plannedStartMs ?? nowMs, nowMs);
  const isStartInRahuKaal = location !== null && findRahuKaalAt(startMs, location) !== null;
  return (
    <RahuKaalBanner
      instantMs={isStartInRahuKaal ? startMs : nowMs}
      hasDetail={!isLargeText}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
