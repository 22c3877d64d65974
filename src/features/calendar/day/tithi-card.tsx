import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateMoonPhase, MoonPhase, StarField, usePanchangNames } from '@/almanac';
import { AppText, Glow } from '@/components';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { TermButton } from '../glossary';
import { useCalendarFormatters } from '../use-calendar-formatters';
import type { DaySectionProps } from './day-section-props';

const MOON_SIZE = 82;

type TithiCardProps = Omit<DaySectionProps, 'nowMs'> & { moonInstantMs: number };

export function TithiCard({ panchang, tz, moonInstantMs }: TithiCardProps) {
  const { t } = useTranslation('calendar');
  const { colors, gradients } = useTheme();
  const { formatDatedTime } = useCalendarFormatters();
  const names = usePanchangNames();
  const isLargeText = useIsLargeText();
  const [tithi] = panchang.tithi;
  const { litFraction, isWaxing } = calculateMoonPhase(moonInstantMs);
  const month = names.getMonthName(panchang, tithi.index);

  return (
    <TermButton termId="tithi">
      <LinearGradient colors={gradients.indigo} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <View style={styles.text}>
          <AppText variant="label" color="onHeroAccent">
            {t('monthAndSamvat', { month, year: panchang.vikramSamvat })}
          </AppText>
          <AppText variant="heading" color="onHero">
            {names.getFullTithiName(tithi.index)}
          </AppText>
          <AppText variant="bodySmall" color="onHero">
            {t('tithiUntil', { time: formatDatedTime(tithi.endMs, panchang.date, tz) })}
          </AppText>
          <AppText variant="bodySmall" color="onHero">
            {t(isWaxing ? 'waxingMoon' : 'waningMoon', { percent: Math.round(litFraction * 100) })}
          </AppText>
        </View>
        {!isLargeText && (
          <View style={styles.sky}>
            <StarField starCount={14} />
            <Glow size={MOON_SIZE * 2} color={colors.onHero} opacity={0.3} />
            <MoonPhase instantMs={moonInstantMs} size={MOON_SIZE} />
          </View>
        )}
      </LinearGradient>
    </TermButton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.hero, overflow: 'hidden' },
  text: {
    flex: 1,
    paddingVertical: spacing.gutter,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  sky: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
});
