import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { useScrollThreshold } from '../atoms/use-scroll-threshold';
import { Screen, ScreenScrollView } from './screen';
import { ScreenHeader } from './screen-header';

/** The header becomes opaque before the hero's text can scroll under the back button. */
const OPAQUE_HEADER_OFFSET = 16;

interface HeroScreenProps {
  /** Shown in the header, with `subtitle`, once the content has scrolled. */
  title: string;
  subtitle?: string;
  /** The colour value at the top of the hero. Without it, the opaque header has the page's. */
  headerColor?: string;
  /** The hero is dark in both themes. */
  hasDarkHero?: boolean;
  headerActions?: ReactNode;
  /** Pinned under the header. */
  banner?: ReactNode;
  footer: ReactNode;
  /** The hero, which applies the top inset itself, and the content below it. */
  children: ReactNode;
}

/** A screen whose hero scrolls beneath a pinned header. */
export function HeroScreen({
  title,
  subtitle,
  headerColor,
  hasDarkHero = false,
  headerActions,
  banner,
  footer,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPastThreshold: isOpaque, scrollProps } = useScrollThreshold(OPAQUE_HEADER_OFFSET);
  const hasPageColor = isOpaque && headerColor === undefined;
  const hasDarkHeader = hasDarkHero && !hasPageColor;
  return (
    <Screen isFullBleed hasDarkHeader={hasDarkHeader}>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top },
          isOpaque && { backgroundColor: headerColor },
          hasPageColor && styles.pageColorHeader,
        ]}
      >
        <ScreenHeader
          color={hasDarkHeader ? 'onHero' : undefined}
          title={isOpaque ? title : undefined}
          subtitle={isOpaque ? subtitle : undefined}
          actions={headerActions}
        />
        {banner}
      </View>
      <ScreenScrollView {...scrollProps} bounces={false}>
        {children}
      </ScreenScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', zIndex: 1, width: '100%' },
  pageColorHeader: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
