import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, Screen, ScreenHeader, ScreenScrollView } from '@/components';
import { useStorageUsage } from '@/downloads';
import { useFormatters } from '@/locales/use-formatters';

import { AlertsGroup } from './preferences/alerts-group';
import { PreferencesGroup } from './preferences/preferences-group';
import { ProfileCard } from './profile-card';
import { GroupHeading, LinkRow } from './setting-rows';

function StorageGroup() {
  const { t } = useTranslation('settings');
  const { formatBytes } = useFormatters();
  const totalBytes = useStorageUsage().data?.totalBytes;
  return (
    <RowGroup>
      <LinkRow
        icon="download"
        title={t('downloads.title')}
        value={totalBytes ? formatBytes(totalBytes) : undefined}
        onPress={() => router.navigate('/settings/downloads')}
      />
      <LinkRow
        icon="archive"
        title={t('backup.title')}
        onPress={() => router.navigate('/settings/backup')}
      />
      <LinkRow
        icon="trash"
        title={t('clearData.title')}
        isDestructive
        onPress={() => router.navigate('/settings/clear-data')}
      />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        <ProfileCard />
        <PreferencesGroup />
        <View>
          <GroupHeading title={t('alerts.title')} />
          <AlertsGroup />
        </View>
        <View>
          <GroupHeading title={t('storage')} />
          <StorageGroup />
        </View>
        <RowGroup>
          <LinkRow
            icon="information-circle"
            title={t('about.title')}
            onPress={() => router.navigate('/settings/about')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
