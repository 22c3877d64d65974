import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components';
import { OfflineBanner } from '@/downloads';

import { DownloadList } from './download-list';
import { NoDownloads } from './no-downloads';
import { useDownloadGroups } from './use-download-groups';

export function SavedTextsScreen() {
  const { t } = useTranslation('settings');
  const { textDownloads } = useDownloadGroups();
  return (
    <Screen>
      <ScreenHeader title={t('texts.title')} />
      <DownloadList listedDownloads={textDownloads}>
        <OfflineBanner />
        {textDownloads.length === 0 && <NoDownloads title={t('texts.emptyTitle')} />}
      </DownloadList>
    </Screen>
  );
}
