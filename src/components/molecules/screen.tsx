import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

interface ScreenProps {
  /** The content draws under the status bar, and applies the top inset itself. */
  isFullBleed?: boolean;
  /** The top of the screen is dark in both themes. */
  hasDarkHeader?: boolean;
  children: ReactNode;
}

export function Screen({ isFullBleed = false, hasDarkHeader = false, children }: ScreenProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={isDark || hasDarkHeader ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

/** A scrolling column with the screen gutter, clear of the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ActionBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
  return <View {...viewProps} style={[styles.actionBar, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  actionBar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
