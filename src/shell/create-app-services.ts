import { QueryClient } from '@tanstack/react-query';

import { createPlaybackController } from '@/audio/playback-controller';
import { createCatalog } from '@/catalog/catalog';
import { openDatabase, type Database } from '@/database/database';
import { createDownloads } from '@/downloads/downloads';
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

async function connectServices(
  platform: PlatformServices,
  settingsStore: SettingsStore,
  database: Database,
): Promise<AppServices> {
  const queryClient = createQueryClient();
  const catalog = await createCatalog({ platform, database, queryClient });
  const downloads = await createDownloads({ platform, database, queryClient, catalog });
  const playback = createPlaybackController(platform, settingsStore, downloads.resolveClipUri);

  return {
    platform,
    database,
    settingsStore,
    queryClient,
    catalog,
    downloads,
    playback,
    async dispose() {
      playback.dispose();
      catalog.dispose();
      queryClient.clear();
      await downloads.dispose();
      await database.close();
    },
  };
}

export async function createAppServices(
  platform: PlatformServices,
  settingsStore: SettingsStore,
): Promise<AppServices> {
  const database = await openDatabase(platform.database);
  try {
    return await connectServices(platform, settingsStore, database);
  } catch (error) {
    // An open connection would make a later deletion of the database fail.
    await database.close();
    throw error;
  }
}
