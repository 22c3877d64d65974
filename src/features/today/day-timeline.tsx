import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isDuringPeriod, usePanchangNames } from '@/almanac';
import { AppText } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import {
  getAbhijitMuhurat,
  getElapsedFraction,
  getRahuKaal,
  type Panchang,
  type TimeRange,
} from '@/panchang';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

const HORIZON_SUN_PATH = 'M2 11h16M6.5 11a3.5 3.5 0 0 1 7 0M10 2.5v2M4 5l1.4 1.4M16 5l-1.4 1.4';
const ARROW_PATHS = { sunrise: 'M7 17.5l3 -3l3 3', sunset: 'M7 14.5l3 3l3 -3' };
const SUN_MARKER_SIZE = 18;

function HorizonTime({
  event,
  instantMs,
  tz,
}: {
  event: 'sunrise' | 'sunset';
  instantMs: number;
  tz: string;
}) {
  const { colors } = useTheme();
  const { formatClock, formatTime } = useFormatters();
  const { getPeriodName } = usePanchangNames();
  const styles = useStyles();
  return (
    <View style={[styles.horizonTime, event === 'sunset' && styles.reversed]}>
      <Svg aria-hidden width={18} height={18} viewBox="0 0 20 20">
        <Path
          d={HORIZON_SUN_PATH + ARROW_PATHS[event]}
          fill="none"
          stroke={colors.textAccent}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="label" aria-label={`${getPeriodName(event)} ${formatTime(instantMs, tz)}`}>
        {formatClock(instantMs, tz)}
      </AppText>
    </View>
  );
}

export interface DayTimelineProps {
  panchang: Panchang;
  daytime: TimeRange;
  nowMs: number;
  tz: string;
}

/** Sunrise to sunset as a bar, with Abhijit, Rahu Kaal and the sun on it. */
export function DayTimeline({ panchang, daytime, nowMs, tz }: DayTimelineProps) {
  const styles = useStyles();
  const abhijit = getAbhijitMuhurat(panchang);
  const rahuKaal = getRahuKaal(panchang);

  const getPercent = (instantMs: number) => 100 * getElapsedFraction(daytime, instantMs);
  const getSpan = ({ startMs, endMs }: TimeRange): Record<'left' | 'right', DimensionValue> => ({
    left: `${getPercent(startMs)}%`,
    right: `${100 - getPercent(endMs)}%`,
  });

  return (
    <View style={styles.row}>
      <HorizonTime event="sunrise" instantMs={daytime.startMs} tz={tz} />
      <View aria-hidden style={styles.bar}>
        <View style={styles.track} />
        <View style={[styles.elapsed, getSpan({ ...daytime, endMs: nowMs })]} />
        {abhijit && <View style={[styles.period, styles.abhijit, getSpan(abhijit)]} />}
        {rahuKaal && <View style={[styles.period, styles.rahuKaal, getSpan(rahuKaal)]} />}
        {isDuringPeriod(nowMs, daytime) && (
          <View style={[styles.sun, { left: `${getPercent(nowMs)}%` }]} />
        )}
      </View>
      <HorizonTime event="sunset" instantMs={daytime.endMs} tz={tz} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  horizonTime: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  bar: { flex: 1, height: SUN_MARKER_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  elapsed: {
    position: 'absolute',
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.glow,
    opacity: 0.65,
  },
  period: { position: 'absolute', height: 12, borderRadius: 4 },
  abhijit: { backgroundColor: colors.success },
  rahuKaal: { backgroundColor: colors.warning },
  sun: {
    position: 'absolute',
    width: SUN_MARKER_SIZE,
    height: SUN_MARKER_SIZE,
    marginLeft: -SUN_MARKER_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.decorativePrimary,
  },
}));
