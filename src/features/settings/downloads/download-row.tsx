import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeityLookup, type IndexItem } from '@/catalog';
import { ContentRow, IconButton } from '@/components';
import { DownloadControl, useDownloadDescription, useDownloadStatus } from '@/downloads';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { useIsLargeText } from '@/styles/theme-context';

const getItemRoute = ({ id, kind }: IndexItem) => `/${kind === 'text' ? 'reader' : kind}/${id}`;

interface DownloadRowProps {
  item: IndexItem;
  onDelete(item: IndexItem): void;
}

export const DownloadRow = memo(function DownloadRow({ item, onDelete }: DownloadRowProps) {
  const { t } = useTranslation('settings');
  const { formatBytes } = useFormatters();
  const getDeity = useDeityLookup();
  const isLargeText = useIsLargeText();
  const { state, savedBytes } = useDownloadStatus(item.id);
  const description = useDownloadDescription(item.id);
  const title = item.title[useLanguage()];
  const artId = item.kind === 'havan' ? 'havan-kund' : getDeity(item.deity).emblemId;
  const isCurrent = state === 'saved' || state === 'textSaved';
  const isCancellable = state === 'queued' || state === 'downloading';

  return (
    <ContentRow
      artId={isLargeText ? undefined : artId}
      title={title}
      detail={isCurrent && savedBytes !== null ? formatBytes(savedBytes) : description}
      detailColor={state === 'failed' ? 'warning' : 'textSecondary'}
      trailing={
        <View style={styles.controls}>
          {!isCurrent && <DownloadControl itemId={item.id} isNarrow hasQueuedCaption={false} />}
          {!isCancellable && (
            <IconButton
              icon="trash-outline"
              label={t('downloads.deleteItem', { title })}
              color="textSecondary"
              onPress={() => onDelete(item)}
            />
          )}
        </View>
      }
      onPress={() => router.navigate(getItemRoute(item))}
    />
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
});
