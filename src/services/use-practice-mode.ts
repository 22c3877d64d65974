import { useFocusEffect } from 'expo-router';
import { createContext, useContext } from 'react';

import { usePlatform } from './services-context';

/** Freezes the automatic theme until the returned function is called. */
export const ThemeLockContext = createContext<() => () => void>(() => () => undefined);

/** While the calling screen has focus, the display stays on and the theme does not switch. */
export function usePracticeMode() {
  useFocusEffect(usePlatform().keepAwake.acquire);
  useFocusEffect(useContext(ThemeLockContext));
}
