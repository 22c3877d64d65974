import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDuringPeriod } from '@/almanac';
import { AppText } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { isAuspiciousChoghadiya, type Choghadiya } from '@/panchang';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';
import type { IsoDate } from '@/time/zoned-time';

import { TermButton } from '../glossary';
import { useCalendarFormatters } from '../use-calendar-formatters';

const RATING_COLORS = {
  best: 'success',
  good: 'success',
  neutral: 'textGold',
  avoid: 'warning',
  rahuKaal: 'warning',
} as const;

interface ChoghadiyaRowProps {
  period: Choghadiya;
  date: IsoDate;
  nowMs: number;
  tz: string;
}

export function ChoghadiyaRow({ period, date, nowMs, tz }: ChoghadiyaRowProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const { formatTimeRange } = useFormatters();
  const { formatDatedTime, formatDuration } = useCalendarFormatters();
  const styles = useStyles();
  const language = useLanguage();

  const rating = period.isRahuKaal ? 'rahuKaal' : period.rating;
  const isAuspicious = isAuspiciousChoghadiya(period);
  const isCurrent = isDuringPeriod(nowMs, period);
  const markerColor = colors[isCurrent ? 'accent' : RATING_COLORS[rating]];
  const markerFill = isCurrent || isAuspicious ? markerColor : colors.background;

  const name = t(`terms.${period.name}.name`);
  const ratingName = t(`choghadiya.ratings.${rating}`);
  const timeLeft =
    isCurrent &&
    t('choghadiya.timeLeft', { duration: formatDuration({ ...period, startMs: nowMs }) });
  const label = [name, ratingName, formatTimeRange(period, tz), timeLeft]
    .filter(Boolean)
    .join(', ');

  return (
    <TermButton termId={period.name} aria-label={label} style={styles.row}>
      <AppText
        variant="label"
        color={isCurrent ? 'textAccent' : 'textSecondary'}
        align="right"
        maxScale={1.3}
        style={styles.time}
      >
        {formatDatedTime(period.startMs, date, tz)}
      </AppText>
      <View style={styles.axis}>
        <View style={styles.axisLine} />
        <View style={[styles.marker, { borderColor: markerColor, backgroundColor: markerFill }]} />
      </View>
      <View
        style={[
          styles.card,
          isAuspicious && styles.auspiciousCard,
          isCurrent && styles.currentCard,
        ]}
      >
        <View style={styles.names}>
          <AppText
            variant="subtitle"
            color={isAuspicious || isCurrent ? 'textPrimary' : 'textSecondary'}
          >
            {name}
          </AppText>
          {language === 'en' && (
            <AppText color="textSecondary">{t(`terms.${period.name}.name`, { lng: 'hi' })}</AppText>
          )}
          <AppText variant="label" color={RATING_COLORS[rating]} style={styles.rating}>
            {ratingName}
          </AppText>
        </View>
        {isCurrent && (
          <AppText variant="bodySmall" color="textAccent">
            {timeLeft}
          </AppText>
        )}
      </View>
    </TermButton>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { width: 78 },
  axis: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  axisLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  marker: { width: 12, height: 12, borderRadius: radii.full, borderWidth: 2 },
  card: {
    flex: 1,
    minHeight: 50,
    justifyContent: 'center',
    marginVertical: 3,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  auspiciousCard: { backgroundColor: colors.successSurface },
  currentCard: {
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  rating: { marginLeft: 'auto' },
}));
