import { router } from 'expo-router';

import type { UserLocation } from '@/store/settings';
import { useUpdateSettings } from '@/store/use-settings';

/** Returns a function that stores `location`, which is null for Skip, and opens the next step. */
export function useCompleteLocationStep(): (location: UserLocation | null) => void {
  const updateSettings = useUpdateSettings();
  return (location) => {
    updateSettings({ location });
    router.navigate('/onboarding/reminders');
  };
}
