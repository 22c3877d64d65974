import { Stack } from 'expo-router';

import { useSetting } from '@/store/use-settings';

import { StackLayout } from './stack-layout';

export function RootLayout() {
  const isOnboarded = useSetting('isOnboarded');
  return (
    <StackLayout>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </StackLayout>
  );
}
