import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/locales/use-formatters';

import { useDownloadProgress, useDownloadStatus } from './use-downloads';

/** Returns a function that turns "Waiting" into "Waiting · 4 MB", unless `bytes` is null. */
export function useAppendSize(): (text: string, bytes: number | null) => string {
  const { t } = useTranslation('downloads');
  const { formatBytes } = useFormatters();
  return (text, bytes) =>
    bytes === null ? text : t('withSize', { text, size: formatBytes(bytes) });
}

/** The status in words, for a row's detail line. The caller re-renders with the item's progress. */
export function useDownloadDescription(id: string): string {
  const { t } = useTranslation('downloads');
  const { formatBytes } = useFormatters();
  const appendSize = useAppendSize();
  const { state, isStored, bytes, savedBytes, failure } = useDownloadStatus(id);
  const progress = useDownloadProgress(id);

  switch (state) {
    case 'offline':
      return t('whenOnline');
    case 'failed':
      return t(`failures.${failure ?? 'network'}`);
    case 'outdated':
      return t('descriptions.outdated');
    case 'notSaved':
      return appendSize(t('descriptions.notSaved'), bytes);
    case 'queued':
      if (isStored && bytes !== null && savedBytes === null) return t('descriptions.audioQueued');
      return appendSize(t('descriptions.queued'), bytes);
    case 'textSaved':
    case 'saved':
      return appendSize(t(`descriptions.${state}`), savedBytes);
    case 'downloading':
      if (!progress) return t('descriptions.downloading');
      return t('progress', {
        received: formatBytes(progress.receivedBytes),
        total: formatBytes(progress.totalBytes),
      });
  }
}
