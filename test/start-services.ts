import type { AppServices } from '@/services/app-services';
import { createAppServices } from '@/shell/create-app-services';
import { loadSettingsStore } from '@/store/settings-store';

import { createFakePlatform, type FakePlatform } from './fakes/fake-platform';

const WAIT_TIMEOUT_MS = 10_000;

export type TestServices = AppServices & { platform: FakePlatform };

const runningServices = new Set<AppServices>();

afterEach(async () => {
  await Promise.all([...runningServices].map((services) => services.dispose()));
  runningServices.clear();
});

export async function waitUntil(isConditionMet: () => boolean) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!isConditionMet()) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting for ${isConditionMet}`);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}

/** Starts the app's services without rendering, and waits for the launch's index request. */
export async function startServices(platform = createFakePlatform()): Promise<TestServices> {
  const settingsStore = await loadSettingsStore(platform.settingsStorage);
  const services = await createAppServices(platform, settingsStore);
  runningServices.add(services);
  await waitUntil(() => {
    const { indexFetchCount, isHostReachable } = services.catalog.store.getState();
    return indexFetchCount > 0 || !isHostReachable;
  });
  return { ...services, platform };
}

/** Closes the app and starts it again, online or in airplane mode. */
export async function restartServices(services: TestServices, { isOnline }: { isOnline: boolean }) {
  await services.dispose();
  services.platform.network.setOnline(isOnline);
  return startServices(services.platform);
}

/** Downloads `ids` with their audio, and waits until each is done or has failed. */
export async function downloadItems({ downloads }: AppServices, ...ids: string[]) {
  for (const id of ids) await downloads.enqueueDownload(id);
  await downloads.waitUntilIdle();
}
