import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Mandala } from '@/components';
import type { DailyTotal, Streak } from '@/database/practice-statistics-repository';
import { useFormatters } from '@/locales/use-formatters';
import { DAYS_PER_WEEK } from '@/panchang';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';
import { getIsoWeekday } from '@/time/zoned-time';

import { StreakDiya } from './streak-diya';

function StreakDay({ day, isToday }: { day: DailyTotal; isToday: boolean }) {
  const { t } = useTranslation('sadhana');
  const { formatWeekday } = useFormatters();
  const weekday = getIsoWeekday(day.localDate);
  const isLit = day.completedCount > 0;
  const dayName = isToday ? t('today') : formatWeekday(weekday);
  return (
    <View
      accessible
      role="img"
      aria-label={t(isLit ? 'streak.litDay' : 'streak.unlitDay', { dayName })}
      style={styles.day}
    >
      <StreakDiya isLit={isLit} />
      <AppText
        variant={isToday ? 'tabLabelActive' : 'tabLabel'}
        color={isToday ? 'onHeroAccent' : 'onHero'}
        maxScale={1.15}
      >
        {isToday ? dayName : formatWeekday(weekday, 'short')}
      </AppText>
    </View>
  );
}

/** `days` ends with today. */
export function StreakCard({ streak, days }: { streak: Streak; days: DailyTotal[] }) {
  const { t } = useTranslation('sadhana', { keyPrefix: 'streak' });
  const { gradients } = useTheme();
  const isLargeText = useIsLargeText();
  const { currentDayCount, longestDayCount } = streak;
  const today = days.at(-1);

  function getDetail() {
    if (today && today.jaapCount > 0 && today.completedCount === 0) return t('goalPending');
    return longestDayCount > 0 ? t('longest', { count: longestDayCount }) : t('rule');
  }

  return (
    <LinearGradient colors={gradients.maroon} start={[0, 0]} end={[1, 1]} style={styles.card}>
      {!isLargeText && <Mandala size={190} opacity={0.25} style={styles.mandala} />}
      <View accessible role="summary" style={styles.summary}>
        {currentDayCount > 0 ? (
          <View style={styles.headline}>
            <AppText variant="wordmark" color="onHeroAccent" maxScale={1}>
              {currentDayCount}
            </AppText>
            <AppText variant="heading" color="onHero" maxScale={1.3} style={styles.unit}>
              {t('daysInRow', { count: currentDayCount })}
            </AppText>
          </View>
        ) : (
          <AppText variant="title" color="onHeroAccent">
            {t(longestDayCount > 0 ? 'broken' : 'notStarted')}
          </AppText>
        )}
        <AppText variant="bodySmall" color="onHero">
          {getDetail()}
        </AppText>
      </View>
      <View style={styles.week}>
        {days.slice(-DAYS_PER_WEEK).map((day) => (
          <StreakDay key={day.localDate} day={day} isToday={day === today} />
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14, borderRadius: radii.hero, overflow: 'hidden' },
  mandala: { top: -95, right: -80 },
  summary: { paddingHorizontal: 6 },
  // The margins trim the line box, which has room for matras that digits lack.
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -14,
    marginBottom: -14,
  },
  unit: { flex: 1, marginTop: spacing.xl },
  week: { flexDirection: 'row' },
  day: { flexGrow: 1, alignItems: 'center' },
});
