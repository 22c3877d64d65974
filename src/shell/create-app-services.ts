import { QueryClient } from '@tanstack/react-query';

import { createPlaybackController } from '@/audio/playback-controller';
import { openDatabase } from '@/database/database';
import type { PlatformServices } from '@/platform/platform-services';
import type { AppServices } from '@/services/app-services';
import type { SettingsStore } from '@/store/settings-store';

function createQueryClient(): QueryClient {
  // Most queries read the local database, so none waits for a network or retries by default.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function createAppServices(
  platform: PlatformServices,
  settingsStore: SettingsStore,
): Promise<AppServices> {
  const database = await openDatabase(platform.database);
  const queryClient = createQueryClient();
  const playback = createPlaybackController(
    platform,
    settingsStore,
    (path) => platform.catalogUrl + path,
  );

  return {
    platform,
    database,
    settingsStore,
    queryClient,
    playback,
    async dispose() {
      playback.dispose();
      queryClient.clear();
      await database.close();
    },
  };
}
