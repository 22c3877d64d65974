import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getPanchangAt,
  isDuringPeriod,
  MoonPhase,
  PolarDayBanner,
  usePanchangNames,
  useToday,
} from '@/almanac';
import { AppPressable, AppText, Card, Divider, Icon } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { findSegmentAt, getDaytime, getRahuKaal } from '@/panchang';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { findAuspiciousPeriod, type AuspiciousPeriod } from './auspicious-period';
import { DayTimeline, type DayTimelineProps } from './day-timeline';
import { SetLocationCard } from './set-location-card';

function PeriodSummary({
  name,
  times,
  color,
}: {
  name: string;
  times: string;
  color: 'success' | 'warning';
}) {
  const isLargeText = useIsLargeText();
  const align = color === 'warning' && !isLargeText ? 'right' : 'left';
  return (
    <View style={styles.period}>
      <AppText variant="label" color={color} align={align}>
        {name}
      </AppText>
      <AppText variant="bodyStrong" align={align}>
        {times}
      </AppText>
    </View>
  );
}

function DayTimes({ panchang, daytime, nowMs, tz }: DayTimelineProps) {
  const { t } = useTranslation('today');
  const { formatShortTimeRange } = useFormatters();
  const { getPeriodName } = usePanchangNames();
  const isLargeText = useIsLargeText();
  const auspiciousPeriod = findAuspiciousPeriod(panchang, nowMs);
  const rahuKaal = getRahuKaal(panchang);

  function formatPeriodName(period: AuspiciousPeriod): string {
    const isCurrent = isDuringPeriod(nowMs, period);
    if (period.id === 'choghadiya') return t(isCurrent ? 'goodTime.current' : 'goodTime.next');
    const name = getPeriodName(period.id);
    return isCurrent ? t('currentPeriod', { period: name }) : name;
  }

  return (
    <>
      <DayTimeline panchang={panchang} daytime={daytime} nowMs={nowMs} tz={tz} />
      <View style={[styles.periods, !isLargeText && styles.periodRow]}>
        {auspiciousPeriod && (
          <PeriodSummary
            color="success"
            name={formatPeriodName(auspiciousPeriod)}
            times={formatShortTimeRange(auspiciousPeriod, tz)}
          />
        )}
        {rahuKaal && (
          <PeriodSummary
            color="warning"
            name={getPeriodName('rahuKaal')}
            times={formatShortTimeRange(rahuKaal, tz)}
          />
        )}
      </View>
      <Divider />
    </>
  );
}

export function PanchangCard() {
  const { t } = useTranslation('today');
  const { getSegmentName } = usePanchangNames();
  const { nowMs, tz, location, panchang } = useToday();
  if (location === null) return <SetLocationCard />;

  const daytime = getDaytime(panchang);
  const nakshatra = findSegmentAt(getPanchangAt(nowMs, location).nakshatra, nowMs);
  return (
    <AppPressable onPress={() => router.navigate('/panchang')}>
      <Card isRaised style={styles.card}>
        {daytime ? (
          <DayTimes panchang={panchang} daytime={daytime} nowMs={nowMs} tz={tz} />
        ) : (
          <PolarDayBanner sunTimes={panchang} />
        )}
        <View style={styles.footer}>
          <View style={styles.footerItem}>
            <MoonPhase instantMs={nowMs} size={20} />
            <AppText variant="bodySmall" color="textSecondary" style={styles.nakshatra}>
              {nakshatra && t('nakshatra', { name: getSegmentName('nakshatra', nakshatra.index) })}
            </AppText>
          </View>
          <View style={styles.footerItem}>
            <AppText variant="label" color="textAccent">
              {t('fullPanchang')}
            </AppText>
            <Icon name="chevron-forward" size={16} color="textAccent" />
          </View>
        </View>
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 11 },
  periods: { gap: spacing.sm },
  periodRow: { flexDirection: 'row' },
  period: { flexGrow: 1, flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  footerItem: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  nakshatra: { flexShrink: 1, marginLeft: 6 },
});
