import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pooja } from '@/catalog';
import { AppText, Artwork, HeroArt } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { useLengthLabels } from '../detail/use-length-labels';

const ART_SIZE = 148;

export function HavanHero({ havan }: { havan: Pooja }) {
  const { t } = useTranslation('poojas');
  const { lengthLabel } = useLengthLabels(havan);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.hero}>
      <View style={styles.text}>
        <AppText role="heading" variant="display" color="onHero">
          {havan.title[language]}
        </AppText>
        <AppText variant="bodySmall" color="onHero">
          {lengthLabel}
        </AppText>
        <AppText variant="label" color="onHeroAccent">
          {t('havan.guide')}
        </AppText>
      </View>
      {!isLargeText && (
        <HeroArt size={ART_SIZE}>
          <Artwork artId="havan-kund" size={ART_SIZE} />
        </HeroArt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The vertical padding clears the header above and the overlapping card below.
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: 56,
    paddingBottom: 44,
  },
  text: { flex: 1, zIndex: 1 },
});
