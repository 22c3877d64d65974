import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeityLookup, type TextOutline } from '@/catalog';
import { AppText, Artwork, HeroArt, ProgressBar } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing, type Gradient } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { countVerses } from '../progress/reading-position';
import { getVerseUnit } from '../text-items';

const ART_SIZE = 128;
const TRACK_COLOR = 'rgba(255, 255, 255, 0.22)';

interface ChapterListHeroProps {
  outline: TextOutline;
  gradient: Gradient;
  readVerseCount: number;
}

export function ChapterListHero({ outline, gradient, readVerseCount }: ChapterListHeroProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const paddingTop = useSafeAreaInsets().top;
  const deity = useDeityLookup()(outline.deity);
  const verseCount = countVerses(outline.chapters);
  return (
    <LinearGradient
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, { paddingTop }]}
    >
      <View style={styles.text}>
        <AppText variant="bodyMedium" color="onHeroAccent">
          {language === 'en' ? outline.title.hi : (outline.author ?? deity.name).hi}
        </AppText>
        <AppText role="heading" variant="title" color="onHero">
          {outline.title[language]}
        </AppText>
        <AppText variant="bodySmall" color="onHero" style={styles.progressText}>
          {t(`chapters.${getVerseUnit(outline)}.readCount`, {
            read: readVerseCount,
            total: verseCount,
          })}
        </AppText>
        <ProgressBar
          fraction={readVerseCount / verseCount}
          color="onHeroAccent"
          trackColor={TRACK_COLOR}
        />
      </View>
      {!isLargeText && (
        <HeroArt size={ART_SIZE}>
          <Artwork artId={deity.emblemId} size={ART_SIZE} />
        </HeroArt>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
  text: { flex: 1, zIndex: 1, paddingTop: 60, paddingBottom: 40 },
  progressText: { marginVertical: spacing.sm },
});
