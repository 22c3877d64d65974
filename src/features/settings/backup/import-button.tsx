import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, OptionsSheet, showToast, StatusBanner } from '@/components';
import { formatCount } from '@/features/sadhana';
import { useFormatters } from '@/locales/use-formatters';
import { useServices } from '@/services/services-context';
import { getZonedDate, parseIsoDate } from '@/time/zoned-time';

import type { Backup, BackupRejection } from './backup-file';
import { importBackup, MAX_BACKUP_BYTES, pickBackup } from './backup-transfer';
import { getCategoryName, RecordSummary } from './record-summary';

function PreviewSheet({ backup, onClose }: { backup: Backup; onClose(): void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'backup.preview' });
  const { formatDayAndMonth } = useFormatters();
  const services = useServices();
  const exportDate = getZonedDate(backup.exportedAt, services.platform.clock.getTimeZone());
  const { mutate: startImport, isPending } = useMutation({
    mutationFn: () => importBackup(services, backup),
    onSuccess(count) {
      const formattedCount = formatCount(count);
      showToast({ message: count > 0 ? t('imported', { count, formattedCount }) : t('unchanged') });
      onClose();
    },
    onError: () => showToast({ message: t('failed') }),
  });

  return (
    <OptionsSheet
      isOpen
      title={t('title')}
      subtitle={t('date', {
        dayAndMonth: formatDayAndMonth(exportDate),
        year: parseIsoDate(exportDate).year,
      })}
      onClose={onClose}
    >
      <RecordSummary getRowCount={(table) => backup.records[table].length} />
      <AppText variant="bodySmall" color="textSecondary">
        {t('explanation')}
      </AppText>
      <ActionButton label={t('confirm')} isBusy={isPending} onPress={() => startImport()} />
    </OptionsSheet>
  );
}

interface RejectionSheetProps extends BackupRejection {
  onRetry(): void;
  onClose(): void;
}

function RejectionSheet({ failure, record, onRetry, onClose }: RejectionSheetProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'backup' });
  const maxSize = useFormatters().formatBytes(MAX_BACKUP_BYTES);
  const category = record && t(`categories.${getCategoryName(record.table)}`);
  return (
    <OptionsSheet
      isOpen
      title={t('rejection.title')}
      subtitle={t('rejection.unchanged')}
      onClose={onClose}
    >
      <StatusBanner
        tone="warning"
        icon="alert-circle-outline"
        title={t(`rejection.${failure}.title`, { maxSize })}
        detail={t(`rejection.${failure}.detail`, { category, rowNumber: record?.rowNumber })}
      />
      <ActionButton label={t('rejection.retry')} onPress={onRetry} />
    </OptionsSheet>
  );
}

/** Opens the file picker, then a sheet with the file's contents or the cause of its rejection. */
export function ImportButton() {
  const { t } = useTranslation('settings');
  const { platform } = useServices();
  const picker = useMutation({ mutationFn: () => pickBackup(platform.files), gcTime: 0 });
  const openPicker = () => picker.mutate();
  const result = picker.data;

  return (
    <>
      <ActionButton
        variant="tonal"
        icon="folder-open-outline"
        label={t('backup.import')}
        isBusy={picker.isPending}
        onPress={openPicker}
      />
      {result && 'backup' in result && <PreviewSheet {...result} onClose={picker.reset} />}
      {result && 'failure' in result && (
        <RejectionSheet {...result} onRetry={openPicker} onClose={picker.reset} />
      )}
    </>
  );
}
