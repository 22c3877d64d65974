import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/platform/platform-services';

import { DEFAULT_SETTINGS, pickValidSettings, type Settings } from './settings';

export const SETTINGS_STORAGE_KEY = 'settings';

export interface SettingsState {
  /** The defaults, overridden by `chosenSettings`. */
  settings: Settings;
  /** What the user has set. Only this is stored, and a backup fills only what it lacks. */
  chosenSettings: Partial<Settings>;
  /** Applies `changes` at once, and rejects if they could not be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

function deriveState(chosenSettings: Partial<Settings>) {
  return { chosenSettings, settings: { ...DEFAULT_SETTINGS, ...chosenSettings } };
}

/** Unparsable settings count as unset, since an error would keep the app from ever starting. */
function parseStoredSettings(json: string): Partial<Settings> {
  try {
    return pickValidSettings(JSON.parse(json));
  } catch {
    return {};
  }
}

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const storedJson = await storage.getItem(SETTINGS_STORAGE_KEY);
  return createStore<SettingsState>((set, get) => ({
    ...deriveState(parseStoredSettings(storedJson ?? '{}')),
    updateSettings(changes) {
      set(deriveState({ ...get().chosenSettings, ...changes }));
      return storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(get().chosenSettings));
    },
  }));
}
