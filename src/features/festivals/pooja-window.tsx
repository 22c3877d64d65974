import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimingNote, usePanchangNames } from '@/almanac';
import { AppText } from '@/components';
import { roundToMinute } from '@/locales/formatters';
import { useFormatters } from '@/locales/use-formatters';
import {
  getCachedPanchang,
  getDurationMs,
  getRahuKaal,
  hasOverlap,
  type FestivalOccurrence,
  type FestivalWindow,
  type GeoLocation,
} from '@/panchang';
import { useIsLargeText } from '@/styles/theme-context';
import { addDays, getZonedDate } from '@/time/zoned-time';

interface PoojaWindowProps {
  window: FestivalWindow;
  occurrence: FestivalOccurrence;
  location: GeoLocation;
}

function isAfterMidnight({ window, occurrence, location }: PoojaWindowProps): boolean {
  return getZonedDate(roundToMinute(window.startMs), location.tz) > occurrence.date;
}

export function PoojaWindowTimes(props: PoojaWindowProps) {
  const { t } = useTranslation('festivals');
  const { formatDayAndMonth, formatTime, formatTimeRange } = useFormatters();
  const { getPeriodName } = usePanchangNames();
  const { window, occurrence, location } = props;
  const align = useIsLargeText() ? 'center' : 'left';
  return (
    <View accessible style={styles.times}>
      <AppText variant="label" color="success" align={align}>
        {window.dayWindow
          ? t('window.inPeriod', { period: getPeriodName(window.dayWindow) })
          : t('window.moved')}
      </AppText>
      <AppText variant="subtitle" align={align}>
        {getDurationMs(window) === 0
          ? formatTime(window.startMs, location.tz)
          : formatTimeRange(window, location.tz)}
      </AppText>
      {isAfterMidnight(props) && (
        <AppText variant="bodySmall" color="textSecondary" align={align}>
          {t('window.afterMidnight', { date: formatDayAndMonth(addDays(occurrence.date, 1)) })}
        </AppText>
      )}
    </View>
  );
}

export function PoojaWindowNotes(props: PoojaWindowProps) {
  const { t } = useTranslation('festivals');
  const { formatTimeRange } = useFormatters();
  const { getTithiName } = usePanchangNames();
  const { window, occurrence, location } = props;
  const { tithi } = occurrence.festival.dateRule;
  const rahuKaal = getRahuKaal(getCachedPanchang(occurrence.date, location));
  const isAfterBhadra = window.constraint === 'bhadra';
  return (
    <>
      {window.constraint === 'tithi' && tithi !== undefined && (
        <TimingNote icon="moon-outline" text={t('window.tithi', { tithi: getTithiName(tithi) })} />
      )}
      {isAfterBhadra && <TimingNote icon="time-outline" text={t('window.bhadra')} />}
      {isAfterBhadra && isAfterMidnight(props) && (
        <TimingNote icon="information-circle-outline" text={t('window.lateBhadra')} />
      )}
      {rahuKaal && hasOverlap(window, rahuKaal) && (
        <TimingNote
          icon="hourglass-outline"
          text={t('window.rahuKaal', { range: formatTimeRange(rahuKaal, location.tz) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
