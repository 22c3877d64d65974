import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  StatusBanner,
} from '@/components';
import { countUserRecords } from '@/database/backup-repository';
import { useServices } from '@/services/services-context';
import { radii } from '@/styles/theme';

import { ExportButton } from './export-button';
import { ImportButton } from './import-button';
import { RecordSummary } from './record-summary';

function StoredRecords() {
  const { t } = useTranslation();
  const { database } = useServices();
  const {
    data: rowCounts,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['user-record-counts'],
    queryFn: () => countUserRecords(database),
    gcTime: 0,
  });

  if (rowCounts) return <RecordSummary getRowCount={(table) => rowCounts[table]} />;
  if (!isError) return <Skeleton height={106} borderRadius={radii.card} />;
  return (
    <StatusBanner
      tone="warning"
      title={t('loadFailed')}
      action={{ label: t('retry'), onPress: () => void refetch() }}
    />
  );
}

export function BackupScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'backup' });
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        <SectionHeader title={t('exportTitle')} />
        <AppText color="textSecondary">{t('exportMessage')}</AppText>
        <StoredRecords />
        <ExportButton variant="primary" label={t('export')} />
        <AppText variant="bodySmall" color="textSecondary">
          {t('exportNote')}
        </AppText>
        <SectionHeader title={t('importTitle')} />
        <AppText color="textSecondary">{t('importMessage')}</AppText>
        <ImportButton />
      </ScreenScrollView>
    </Screen>
  );
}
