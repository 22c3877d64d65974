import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Pooja } from '@/catalog';
import { HeroScreen } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing, type Gradient } from '@/styles/theme';

import { useLengthLabels } from './use-length-labels';

interface DetailLayoutProps {
  pooja: Pooja;
  hero: ReactNode;
  heroGradient: Gradient;
  /** The hero is dark in both themes. */
  hasDarkHero?: boolean;
  /** Pinned under the header. The hero moves down by its height. */
  banner: ReactNode;
  actionBar: ReactNode;
  children: ReactNode;
}

export function DetailLayout({
  pooja,
  hero,
  heroGradient,
  hasDarkHero,
  banner,
  actionBar,
  children,
}: DetailLayoutProps) {
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { lengthLabel } = useLengthLabels(pooja);
  const [bannerHeight, setBannerHeight] = useState(0);

  return (
    <HeroScreen
      title={pooja.title[language]}
      subtitle={lengthLabel}
      hasDarkHero={hasDarkHero}
      banner={
        <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
          {banner}
        </View>
      }
      footer={actionBar}
    >
      <LinearGradient
        colors={heroGradient}
        style={[styles.hero, { paddingTop: insets.top + bannerHeight }]}
      >
        {hero}
      </LinearGradient>
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
});
