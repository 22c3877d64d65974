import { DOWNLOAD_DIRECTORIES } from '@/downloads';
import type { FilePath, PlatformServices } from '@/platform/platform-services';
import { SHARED_DIRECTORY } from '@/sharing';

const APP_DIRECTORIES: readonly FilePath[] = [...DOWNLOAD_DIRECTORIES, SHARED_DIRECTORY];

/**
 * Must run while the services are stopped, and can be repeated after a failure. The settings go
 * last, so that onboarding never appears over records that an interrupted run has left.
 */
export async function eraseUserData(platform: PlatformServices) {
  const { database, files, notifications, settingsStorage } = platform;
  for (const directory of APP_DIRECTORIES) await files.deleteDirectory(directory);

  // Deleting a missing database throws, and opening one creates it.
  const connection = await database.open();
  await connection.close();
  await database.delete();

  await notifications.cancelAll();
  await settingsStorage.clear();
}
