import { useFocusEffect } from 'expo-router';
import { createContext, useContext, useEffect } from 'react';

import { usePlatform } from './services-context';

/** Freezes the automatic theme until the returned function is called. */
export const ThemeLockContext = createContext<() => () => void>(() => () => undefined);

/** Keeps the display on while the calling screen has focus, and the theme until it closes. */
export function usePracticeMode() {
  useFocusEffect(usePlatform().keepAwake.acquire);
  const lockTheme = useContext(ThemeLockContext);
  useEffect(() => lockTheme(), [lockTheme]);
}
