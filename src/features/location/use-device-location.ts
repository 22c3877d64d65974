import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePlatform } from '@/services/services-context';

import { locateDevice, type LocationResult } from './locate-device';

/** `onResult` is not called once the user has left the screen, so a late fix changes nothing. */
export function useDeviceLocation(onResult: (result: LocationResult) => void) {
  const platform = usePlatform();
  const { mutate, reset, isPending } = useMutation({ mutationFn: () => locateDevice(platform) });
  useFocusEffect(useCallback(() => () => reset(), [reset]));
  return {
    isLocating: isPending,
    requestLocation: () => mutate(undefined, { onSuccess: onResult }),
  };
}
