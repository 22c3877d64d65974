import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Artwork, HeroArt, OrnamentDivider, Skyline } from '@/components';
import type { ArtId } from '@/styles/artwork';
import { lightTheme, spacing } from '@/styles/theme';

const ART_SIZE = 76;

interface VerseImageProps {
  ref: Ref<View>;
  gradient: 'maroon' | 'teal';
  artId: ArtId;
  /** Absent for prose. */
  original: string | undefined;
  meaning: string;
  reference: string;
}

/** The card that is captured. It is rectangular, since chat apps fill transparent corners. */
export function VerseImage({
  ref,
  gradient,
  artId,
  original,
  meaning,
  reference,
}: VerseImageProps) {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false}>
      <LinearGradient colors={lightTheme.gradients[gradient]} style={styles.card}>
        <Skyline color={lightTheme.gradients[gradient][0]} style={styles.skyline} />
        <View style={styles.frame}>
          <View style={styles.art}>
            <HeroArt size={ART_SIZE}>
              <Artwork artId={artId} size={ART_SIZE} />
            </HeroArt>
          </View>
          {original !== undefined && (
            <AppText
              variant="translation"
              color="onHeroAccent"
              align="center"
              style={styles.original}
            >
              {original}
            </AppText>
          )}
          <OrnamentDivider />
          <AppText color="onHero" align="center">
            {meaning}
          </AppText>
          <View style={styles.credits}>
            <AppText variant="label" color="onHeroAccent" align="center">
              {reference}
            </AppText>
            <AppText variant="caption" color="onHero" align="center">
              {t('appName')}
            </AppText>
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, overflow: 'hidden' },
  skyline: { position: 'absolute', right: 0, bottom: 0, left: 0, opacity: 0.55 },
  frame: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: lightTheme.colors.hairline,
  },
  art: { alignItems: 'center', paddingVertical: spacing.md },
  original: { lineHeight: 34 },
  credits: { marginTop: spacing.md },
});
