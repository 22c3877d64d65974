import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Artwork, HeroArt, Skyline } from '@/components';
import { useTheme } from '@/styles/theme-context';

import type { PictureProps } from './onboarding-page';

const DUSK_COLORS = ['#4A0F1A', '#8A2420', '#C2502C'] as const;
const DUSK_STOPS = [0, 0.72, 1] as const;
const MIN_WORDMARK_PICTURE_HEIGHT = 360;

export function BrandPicture({ height }: PictureProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasFullWordmark = height >= MIN_WORDMARK_PICTURE_HEIGHT;
  const diyaSize = height * (hasFullWordmark ? 0.32 : 0.23);
  return (
    <LinearGradient
      colors={DUSK_COLORS}
      locations={DUSK_STOPS}
      style={[styles.picture, { height, paddingTop: insets.top }]}
    >
      <View style={styles.brand}>
        <HeroArt size={diyaSize}>
          <Artwork artId="diya" size={diyaSize} />
        </HeroArt>
        <AppText
          role="heading"
          aria-label={t('common:appName')}
          variant={hasFullWordmark ? 'wordmark' : 'display'}
          color="onHero"
          maxScale={1}
          style={hasFullWordmark && styles.wordmark}
        >
          {t('common:appName', { lng: 'hi' })}
        </AppText>
        <AppText variant="translation" color="onHeroAccent" maxScale={1}>
          {t('tagline')}
        </AppText>
      </View>
      <Skyline color={colors.background} tileWidth={Math.round(height * 0.88)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  brand: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wordmark: { marginBottom: -10 },
});
