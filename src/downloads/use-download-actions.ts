import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import type { DownloadContent } from '@/database/download-repository';
import { useServices } from '@/services/services-context';

import { useDownloadStatus } from './use-downloads';

/** Cancel takes the position of Download, so the second tap of a double tap must be ignored. */
const DOUBLE_TAP_INTERVAL_MS = 600;

/** The commands of one control. They tell the user when the disk is full. */
export function useDownloadActions(itemId: string) {
  const { t } = useTranslation(['downloads', 'common']);
  const { downloads, platform } = useServices();
  const { failure } = useDownloadStatus(itemId);
  const startedAtMsRef = useRef<number | null>(null);

  useEffect(() => {
    if (failure !== 'storage' || startedAtMsRef.current === null) return;
    startedAtMsRef.current = null;
    showToast({ message: t('fullDiskMessage') });
  }, [failure, t]);

  const showSaveFailure = () => showToast({ message: t('common:saveFailed') });

  function trackStart(command: Promise<void>) {
    startedAtMsRef.current = platform.clock.getNowMs();
    command.catch(showSaveFailure);
  }

  return {
    startDownload: (content: DownloadContent) =>
      trackStart(downloads.enqueueDownload(itemId, content)),
    retryDownload: () => trackStart(downloads.retryDownload(itemId)),
    updateDownload: () => trackStart(downloads.updateDownload(itemId)),
    cancelDownload() {
      const elapsedMs = platform.clock.getNowMs() - (startedAtMsRef.current ?? 0);
      if (elapsedMs < DOUBLE_TAP_INTERVAL_MS) return;
      downloads.cancelDownloads([itemId]).catch(showSaveFailure);
    },
  };
}
