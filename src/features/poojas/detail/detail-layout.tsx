import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Pooja } from '@/catalog';
import { Screen, ScreenHeader, ScreenScrollView, useScrollThreshold } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing, type Gradient } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { useLengthLabels } from './use-length-labels';

/** The header becomes opaque before a hero's text can scroll under it. */
const OPAQUE_HEADER_OFFSET = 16;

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
  hasDarkHero = false,
  banner,
  actionBar,
  children,
}: DetailLayoutProps) {
  const styles = useStyles();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { lengthLabel } = useLengthLabels(pooja);
  const { isPastThreshold: isOpaque, scrollProps } = useScrollThreshold(OPAQUE_HEADER_OFFSET);
  const [bannerHeight, setBannerHeight] = useState(0);
  const isHeaderDark = hasDarkHero && !isOpaque;

  return (
    <Screen isFullBleed hasDarkHeader={isHeaderDark}>
      <View style={[styles.header, { paddingTop: insets.top }, isOpaque && styles.opaqueHeader]}>
        <ScreenHeader
          color={isHeaderDark ? 'onHero' : undefined}
          title={isOpaque ? pooja.title[language] : undefined}
          subtitle={isOpaque ? lengthLabel : undefined}
        />
        <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
          {banner}
        </View>
      </View>
      <ScreenScrollView {...scrollProps} bounces={false}>
        <LinearGradient
          colors={heroGradient}
          style={[styles.hero, { paddingTop: insets.top + bannerHeight }]}
        >
          {hero}
        </LinearGradient>
        {children}
      </ScreenScrollView>
      {actionBar}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', zIndex: 1, width: '100%', paddingBottom: spacing.xs },
  opaqueHeader: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  hero: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
}));
