import { Stack } from 'expo-router';

import { StackLayout } from './stack-layout';

export function MainLayout() {
  return (
    <StackLayout>
      <Stack.Screen name="(tabs)" />
    </StackLayout>
  );
}
