import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/styles/theme-context';

/** A stack whose screens draw their own headers. */
export function StackLayout({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
