import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightTheme, type Theme } from './theme';

const LARGE_TEXT_SCALE = 1.3;

export const ThemeContext = createContext(lightTheme);

/**
 * The product of the app's and the system's text size settings. The app applies both itself: React
 * Native on Android does not limit a line height by `maxFontSizeMultiplier`, and Android 14 enlarges
 * a line height less than its font size, which clips matras.
 */
export const FontScaleContext = createContext(1);

/** The system's factor of FontScaleContext. */
export const SystemFontScaleContext = createContext(1);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** With large text, grids lose a column and hero cards drop their artwork. */
export function useIsLargeText(): boolean {
  return useContext(FontScaleContext) > LARGE_TEXT_SCALE;
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
