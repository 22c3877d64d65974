import { useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { isSunAboveHorizon } from '@/panchang';
import { ThemeLockContext } from '@/services/use-practice-mode';
import { useSetting } from '@/store/use-settings';
import { darkTheme, lightTheme } from '@/styles/theme';
import { FontScaleContext, ThemeContext } from '@/styles/theme-context';
import { useNowMs } from '@/time/use-now';

export function ThemeProvider({ children }: PropsWithChildren) {
  const themeSetting = useSetting('theme');
  const fontScale = useContext(FontScaleContext) * useSetting('fontScale');
  const location = useSetting('location');
  const nowMs = useNowMs();
  const isSystemDark = useColorScheme() === 'dark';
  const shouldBeDark = isSystemDark || (location !== null && !isSunAboveHorizon(nowMs, location));

  const [lockCount, setLockCount] = useState(0);
  const [isAutomaticDark, setIsAutomaticDark] = useState(shouldBeDark);
  if (lockCount === 0 && isAutomaticDark !== shouldBeDark) setIsAutomaticDark(shouldBeDark);

  const lockTheme = useCallback(() => {
    setLockCount((count) => count + 1);
    return () => setLockCount((count) => count - 1);
  }, []);

  const isDark = themeSetting === 'automatic' ? isAutomaticDark : themeSetting === 'dark';
  return (
    <ThemeLockContext value={lockTheme}>
      <ThemeContext value={isDark ? darkTheme : lightTheme}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </ThemeContext>
    </ThemeLockContext>
  );
}
