import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components';
import { OfflineBanner } from '@/downloads';

import { DownloadList } from './download-list';
import { NoDownloads } from './no-downloads';
import { StorageSummary } from './storage-summary';
import { TextGroupCard } from './text-group-card';
import { useDownloadGroups } from './use-download-groups';

export function DownloadsScreen() {
  const { t } = useTranslation('settings');
  const { audioDownloads, textDownloads } = useDownloadGroups();
  return (
    <Screen>
      <ScreenHeader title={t('downloads.title')} />
      <DownloadList listedDownloads={audioDownloads} groupedDownloads={textDownloads}>
        <OfflineBanner />
        {audioDownloads.length + textDownloads.length === 0 ? (
          <NoDownloads title={t('downloads.emptyTitle')} />
        ) : (
          <>
            <StorageSummary />
            <TextGroupCard textDownloads={textDownloads} />
          </>
        )}
      </DownloadList>
    </Screen>
  );
}
