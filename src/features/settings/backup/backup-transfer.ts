import { mergeUserRecords, readUserRecords } from '@/database/backup-repository';
import type { FileService } from '@/platform/platform-services';
import type { AppServices } from '@/services/app-services';

import { parseBackup, type Backup, type BackupReadResult } from './backup-file';

export const MAX_BACKUP_BYTES = 50_000_000;

export async function createBackup({
  database,
  platform,
  settingsStore,
}: AppServices): Promise<Backup> {
  return {
    exportedAt: platform.clock.getNowMs(),
    settings: settingsStore.getState().chosenSettings,
    records: await readUserRecords(database),
  };
}

/** Opens the file picker and changes nothing. Resolves to null when the user cancels. */
export async function pickBackup(files: FileService): Promise<BackupReadResult | null> {
  try {
    const file = await files.pickFile();
    if (!file) return null;
    try {
      if (file.bytes > MAX_BACKUP_BYTES) return { failure: 'tooLarge' };
      return parseBackup(await file.readBytes());
    } finally {
      file.deleteCopy?.();
    }
  } catch {
    return { failure: 'unreadable' };
  }
}

/** Returns the number of records added or updated. Repeating an import changes nothing. */
export async function importBackup(services: AppServices, backup: Backup): Promise<number> {
  const { database, queryClient, settingsStore } = services;
  const changedRowCount = await mergeUserRecords(database, backup.records);

  // An inactive query would otherwise show its outdated result when its screen opens.
  queryClient.removeQueries({ type: 'inactive', fetchStatus: 'idle' });
  void queryClient.invalidateQueries();

  const { chosenSettings, updateSettings } = settingsStore.getState();
  await updateSettings({ ...backup.settings, ...chosenSettings });
  return changedRowCount;
}
