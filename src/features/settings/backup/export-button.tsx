import { ActionButton } from '@/components';
import { useDeviceDate } from '@/practice/use-device-date';
import { useServices } from '@/services/services-context';
import { useFileSharing } from '@/sharing';

import { serializeBackup } from './backup-file';
import { createBackup } from './backup-transfer';

export function ExportButton(buttonProps: { label: string; variant: 'primary' | 'text' }) {
  const services = useServices();
  const today = useDeviceDate();
  const { shareFile, isSharing } = useFileSharing();

  function shareBackup() {
    shareFile({
      fileName: `vidhivat-backup-${today}.json`,
      mimeType: 'application/json',
      writeFile: async (path) =>
        services.platform.files.writeText(path, serializeBackup(await createBackup(services))),
    });
  }

  return (
    <ActionButton {...buttonProps} icon="share-outline" isBusy={isSharing} onPress={shareBackup} />
  );
}
