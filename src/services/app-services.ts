import type { QueryClient } from '@tanstack/react-query';

import type { PlaybackController } from '@/audio/playback-types';
import type { Catalog } from '@/catalog/catalog';
import type { Database } from '@/database/database';
import type { Downloads } from '@/downloads/downloads';
import type { PlatformServices } from '@/platform/platform-services';
import type { SettingsStore } from '@/store/settings-store';

/** The state of one run of the app. No module keeps such state itself, so a restart resets all. */
export interface AppServices {
  platform: PlatformServices;
  database: Database;
  settingsStore: SettingsStore;
  queryClient: QueryClient;
  catalog: Catalog;
  downloads: Downloads;
  playback: PlaybackController;
  /** Stops all work and closes the database. */
  dispose(): Promise<void>;
}
