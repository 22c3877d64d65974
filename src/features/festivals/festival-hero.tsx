import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFestivalLabels } from '@/almanac';
import { AppText, Artwork, HeroArt } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import type { FestivalOccurrence } from '@/panchang';
import { spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';
import type { IsoDate } from '@/time/zoned-time';

/** How far the next card reaches into the hero, with the gap between sections. */
const CARD_OVERLAP = 52;
/** A longer line breaks between the civil and the lunar date, not inside one. */
const MAX_DATE_LINE_LENGTH = 38;

export function FestivalHero({
  occurrence: { festival, date },
  todayDate,
}: {
  occurrence: FestivalOccurrence;
  todayDate: IsoDate;
}) {
  const { gradients } = useTheme();
  const { appendYear, formatDate } = useFormatters();
  const { getArtId, getLunarDateName } = useFestivalLabels();
  const language = useLanguage();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const isLargeText = useIsLargeText();
  const artSize = isLargeText ? 96 : 148;

  const civilDate = appendYear(formatDate(date), date, todayDate);
  const dateNames = [civilDate, getLunarDateName(festival)].filter(Boolean);
  const dateLine = dateNames.join(' · ');
  return (
    <LinearGradient colors={gradients.maroon} style={[styles.hero, { paddingTop }]}>
      <View style={styles.art}>
        <Artwork artId="diya" size={artSize / 2} />
        <HeroArt size={artSize}>
          <Artwork artId={getArtId(festival)} size={artSize} />
        </HeroArt>
        <Artwork artId="diya" size={artSize / 2} />
      </View>
      <View style={styles.names}>
        <AppText role="heading" variant="display" color="onHero" align="center" style={styles.name}>
          {festival.name[language]}
        </AppText>
        {language === 'en' && (
          <AppText aria-hidden variant="scriptureCompact" color="onHeroAccent" maxScale={1.3}>
            {festival.name.hi}
          </AppText>
        )}
      </View>
      <AppText color="onHero" align="center">
        {dateLine.length > MAX_DATE_LINE_LENGTH || isLargeText ? dateNames.join('\n') : dateLine}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.gutter,
    marginBottom: -CARD_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    overflow: 'hidden',
  },
  art: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  name: { flexShrink: 1 },
});
