import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimingNote, useFestivalWindowLabels, usePanchangNames } from '@/almanac';
import { AppText } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import {
  getCachedPanchang,
  getRahuKaal,
  hasOverlap,
  type FestivalOccurrence,
  type FestivalWindow,
  type GeoLocation,
  type SunTimes,
} from '@/panchang';
import { useIsLargeText } from '@/styles/theme-context';

interface PoojaWindowProps {
  window: FestivalWindow;
  occurrence: FestivalOccurrence;
  location: GeoLocation;
}

export function PoojaWindowTimes({ window, occurrence, location }: PoojaWindowProps) {
  const { getWindowLabels } = useFestivalWindowLabels();
  const { name, times, afterMidnightNote } = getWindowLabels(window, occurrence.date, location.tz);
  const align = useIsLargeText() ? 'center' : 'left';
  return (
    <View accessible style={styles.times}>
      <AppText variant="label" color="success" align={align}>
        {name}
      </AppText>
      <AppText variant="subtitle" align={align}>
        {times}
      </AppText>
      {afterMidnightNote !== null && (
        <AppText variant="bodySmall" color="textSecondary" align={align}>
          {afterMidnightNote}
        </AppText>
      )}
    </View>
  );
}

/** A festival whose window is moonrise is a fast that starts at sunrise. */
function MoonriseFastNotes({
  sunTimes: { sunrise, sunset },
  tz,
}: {
  sunTimes: SunTimes;
  tz: string;
}) {
  const { t } = useTranslation('festivals', { keyPrefix: 'moonriseFast' });
  const { formatTime } = useFormatters();
  if (sunrise === null || sunset === null) return null;
  return (
    <>
      <TimingNote icon="sunny-outline" text={t('sunrise', { time: formatTime(sunrise, tz) })} />
      <TimingNote icon="flame-outline" text={t('sunset', { time: formatTime(sunset, tz) })} />
      <TimingNote icon="moon-outline" text={t('moonrise')} />
    </>
  );
}

export function PoojaWindowNotes({ window, occurrence, location }: PoojaWindowProps) {
  const { t } = useTranslation('festivals');
  const { formatTimeRange } = useFormatters();
  const { getWindowLabels } = useFestivalWindowLabels();
  const { getTithiName } = usePanchangNames();
  const { afterMidnightNote } = getWindowLabels(window, occurrence.date, location.tz);
  const { tithi } = occurrence.festival.dateRule;
  const panchang = getCachedPanchang(occurrence.date, location);
  const rahuKaal = getRahuKaal(panchang);
  const isAfterBhadra = window.constraint === 'bhadra';
  return (
    <>
      {window.dayWindow === 'moonrise' && (
        <MoonriseFastNotes sunTimes={panchang} tz={location.tz} />
      )}
      {window.constraint === 'tithi' && tithi !== undefined && (
        <TimingNote icon="moon-outline" text={t('window.tithi', { tithi: getTithiName(tithi) })} />
      )}
      {isAfterBhadra && <TimingNote icon="time-outline" text={t('window.bhadra')} />}
      {isAfterBhadra && afterMidnightNote !== null && (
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
