import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDaysUntilFestival, TimeZoneNote, TimingNote, type Today } from '@/almanac';
import { AppText, Card, StatusBanner } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { calculateFestivalWindow, type FestivalOccurrence } from '@/panchang';
import { spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';
import { parseIsoDate } from '@/time/zoned-time';

import { PoojaWindowNotes, PoojaWindowTimes } from './pooja-window';

function Countdown({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation(['festivals', 'panchang']);
  const flexDirection = useIsLargeText() ? 'row' : 'column';
  const count = Math.abs(dayCount);
  return (
    <View accessible style={[useStyles().countdown, { flexDirection }]}>
      <AppText variant={count === 0 ? 'heading' : 'title'} color="textAccent">
        {count === 0 ? t('panchang:countdown.today') : count}
      </AppText>
      {count > 0 && (
        <AppText variant="bodySmall" color="textSecondary">
          {t(dayCount > 0 ? 'daysLeft' : 'daysAgo', { count })}
        </AppText>
      )}
    </View>
  );
}

function IndiaDateNote({ festival: { publishedDates }, date }: FestivalOccurrence) {
  const { t } = useTranslation('festivals');
  const { formatDate } = useFormatters();
  const { year } = parseIsoDate(date);
  const indiaDate = publishedDates.find((isoDate) => parseIsoDate(isoDate).year === year);
  if (indiaDate === undefined || publishedDates.includes(date)) return null;
  return <TimingNote icon="earth-outline" text={t('indiaDate', { date: formatDate(indiaDate) })} />;
}

/** The countdown and the pooja window, with whatever qualifies them. */
export function FestivalTiming({
  occurrence,
  today,
}: {
  occurrence: FestivalOccurrence;
  today: Today;
}) {
  const { t } = useTranslation(['festivals', 'panchang']);
  const styles = useStyles();
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  const { location } = today;
  const window =
    location && calculateFestivalWindow(occurrence.festival, occurrence.date, location);
  const windowProps = location && window && { window, occurrence, location };

  return (
    <>
      <Card isRaised style={[styles.card, { flexDirection }]}>
        <Countdown dayCount={countDaysUntilFestival(occurrence, today)} />
        {windowProps && <View style={styles.divider} />}
        {windowProps && <PoojaWindowTimes {...windowProps} />}
      </Card>
      {windowProps && <PoojaWindowNotes {...windowProps} />}
      <IndiaDateNote {...occurrence} />
      <TimeZoneNote date={occurrence.date} />
      {location === null && (
        <StatusBanner
          tone="info"
          title={t('noLocation.title')}
          detail={t('noLocation.detail')}
          action={{ label: t('panchang:setLocation'), onPress: () => router.navigate('/location') }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 76,
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  countdown: { alignItems: 'center', justifyContent: 'center', columnGap: spacing.sm },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
}));
