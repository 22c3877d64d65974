import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components';
import { useServices } from '@/services/services-context';

import type { Settings } from './settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settingsStore, (state) => state.settings[key]);
}

/** Returns a function that applies changes at once and tells the user if they cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useServices();
  const { t } = useTranslation();
  return useCallback(
    (changes) => {
      const { updateSettings } = settingsStore.getState();
      updateSettings(changes).catch(() => showToast({ message: t('saveFailed') }));
    },
    [settingsStore, t],
  );
}
