import type { QueryClient } from '@tanstack/react-query';

import type { Catalog } from '@/catalog/catalog';
import type { Database } from '@/database/database';
import type { PlatformServices } from '@/platform/platform-services';

import type { ClipStore } from './clip-store';
import type { DownloadStorage } from './download-storage';

export interface DownloadDependencies {
  platform: PlatformServices;
  database: Database;
  queryClient: QueryClient;
  catalog: Catalog;
}

export interface DownloadContext extends DownloadDependencies {
  clips: ClipStore;
  storage: DownloadStorage;
  /** Aborts when the services are disposed of. */
  lifetimeSignal: AbortSignal;
}
