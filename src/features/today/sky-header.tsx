import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StarField, usePanchangNames, type Today } from '@/almanac';
import { AppText, Skyline } from '@/components';
import { roundToMinute } from '@/locales/formatters';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { darkTheme, lightTheme, SKY_STOPS, spacing, type ColorName } from '@/styles/theme';
import { ThemeContext, useTheme } from '@/styles/theme-context';
import { getZonedDate } from '@/time/zoned-time';

import { CelestialBody } from './celestial-body';
import type { SkyPhase } from './sky-phase';

const GRADIENT_BY_PHASE = {
  morning: 'skyMorning',
  afternoon: 'skyAfternoon',
  night: 'skyNight',
} as const;

function DayHeadline({ today, color }: { today: Today; color: ColorName }) {
  const { t } = useTranslation('today');
  const { formatDate, formatTime } = useFormatters();
  const language = useLanguage();
  const names = usePanchangNames();

  function getLines({ date, location, panchang }: Today) {
    if (!location) return { date: formatDate(date), title: t('greeting'), detail: t('welcome') };
    const tithi = panchang.tithi[0].index;
    return {
      date: `${formatDate(date)} · ${location.cityName[language]}`,
      title: names.getTithiName(tithi),
      detail: `${names.getMonthName(panchang, tithi)}, ${names.getPakshaName(tithi)}`,
    };
  }

  /** A festival often belongs to a tithi that starts after sunrise. Null if none starts on `date`. */
  function formatNextTithi({ date, panchang, tz }: Today): string | null {
    const [tithi, nextTithi] = panchang?.tithi ?? [];
    if (!tithi || !nextTithi || getZonedDate(roundToMinute(tithi.endMs), tz) !== date) return null;
    const time = formatTime(tithi.endMs, tz);
    return t('nextTithi', { tithi: names.getTithiName(nextTithi.index), time });
  }

  const lines = getLines(today);
  const nextTithiLine = formatNextTithi(today);
  return (
    <View style={styles.headline}>
      <AppText variant="label" color={color} maxScale={1.4}>
        {lines.date}
      </AppText>
      <View style={styles.tithi}>
        <AppText role="heading" variant="display" color={color} maxScale={1.15}>
          {lines.title}
        </AppText>
        <AppText variant="bodyMedium" color={color} maxScale={1.4}>
          {lines.detail}
        </AppText>
        {nextTithiLine !== null && (
          <AppText variant="label" color={color} maxScale={1.4}>
            {nextTithiLine}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface SkyHeaderProps {
  today: Today;
  skyPhase: SkyPhase;
  /** The controls above the date. */
  children: ReactNode;
}

export function SkyHeader({ today, skyPhase, children }: SkyHeaderProps) {
  const { colors, gradients, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // The dark theme keeps the dark sky by day, with the sun in it.
  const isSkyDark = isDark || skyPhase === 'night';
  const skyTheme = isSkyDark ? darkTheme : lightTheme;
  const skyColors = gradients[GRADIENT_BY_PHASE[isSkyDark ? 'night' : skyPhase]];
  const [zenithColor, , reflectionColor = zenithColor] = skyColors;

  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: zenithColor }]} />
      <LinearGradient colors={[reflectionColor, colors.background]} style={styles.fade} />
      <LinearGradient colors={skyColors} locations={SKY_STOPS} style={styles.sky}>
        {skyPhase === 'night' && <StarField starCount={46} />}
        <CelestialBody
          moonInstantMs={skyPhase === 'night' ? today.nowMs : null}
          isSkyDark={isSkyDark}
          style={styles.celestialBody}
        />
        <Skyline color={skyTheme.colors.skyline} style={styles.skyline} />
        <View style={[styles.content, { paddingTop: insets.top }]}>
          <ThemeContext value={skyTheme}>{children}</ThemeContext>
          <DayHeadline today={today} color={isSkyDark ? 'onHero' : 'onGradient'} />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  // Continues the sky upward while iOS bounces the scroll view.
  overscroll: { position: 'absolute', bottom: '100%', width: '100%', height: '100%' },
  fade: { position: 'absolute', top: '100%', width: '100%', height: 120 },
  celestialBody: { position: 'absolute', right: -12, bottom: 42 },
  // Puts the tallest spire between the text and the sun at any screen width.
  skyline: { position: 'absolute', bottom: 0, left: 0, right: -36, justifyContent: 'flex-end' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: 90 },
  headline: { marginTop: spacing.sm },
  // Keeps the text clear of the sun or moon.
  tithi: { marginRight: 88 },
});
