import { Stack } from 'expo-router';

import { FestivalAlerts } from '@/features/festivals/festival-alerts';

import { StackLayout } from './stack-layout';

export function MainLayout() {
  return (
    <>
      <StackLayout>
        <Stack.Screen name="(tabs)" />
      </StackLayout>
      <FestivalAlerts />
    </>
  );
}
