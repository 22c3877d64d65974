import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollThreshold } from '../atoms/use-scroll-threshold';
import { Screen, ScreenScrollView } from './screen';
import { ScreenHeader } from './screen-header';

/** The header becomes opaque before the hero's text can scroll under the back button. */
const OPAQUE_HEADER_OFFSET = 16;

interface HeroScreenProps {
  /** Shown in the header once the content has scrolled. */
  title: string;
  /** The colour value at the top of the hero. */
  headerColor: string;
  hasDarkHeader?: boolean;
  headerActions?: ReactNode;
  footer: ReactNode;
  /** The hero, which applies the top inset itself, and the content below it. */
  children: ReactNode;
}

/** A screen whose hero scrolls beneath a pinned header. */
export function HeroScreen({
  title,
  headerColor,
  hasDarkHeader,
  headerActions,
  footer,
  children,
}: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  const { isPastThreshold, scrollProps } = useScrollThreshold(OPAQUE_HEADER_OFFSET);
  const backgroundColor = isPastThreshold ? headerColor : 'transparent';
  return (
    <Screen isFullBleed hasDarkHeader={hasDarkHeader}>
      <View style={[styles.header, { paddingTop: insets.top, backgroundColor }]}>
        <ScreenHeader
          color={hasDarkHeader ? 'onHero' : undefined}
          title={isPastThreshold ? title : undefined}
          actions={headerActions}
        />
      </View>
      <ScreenScrollView {...scrollProps} bounces={false}>
        {children}
      </ScreenScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { position: 'absolute', zIndex: 1, width: '100%' } });
