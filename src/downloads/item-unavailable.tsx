import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useDeityLookup,
  useIndexItem,
  useIsOnline,
  useStoredItemIds,
  type IndexItem,
} from '@/catalog';
import { ActionButton, EmptyState, ScreenScrollView, StatusBanner } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { SavedTextSuggestion } from './saved-text-suggestion';
import { useDownloadActions } from './use-download-actions';
import { useAppendSize, useDownloadDescription } from './use-download-description';
import { useDownloadStatus } from './use-downloads';

function QueueAction({ itemId }: { itemId: string }) {
  const { t } = useTranslation(['downloads', 'common']);
  const appendSize = useAppendSize();
  const isOnline = useIsOnline();
  const { state, bytes } = useDownloadStatus(itemId);
  const description = useDownloadDescription(itemId);
  const { startDownload, cancelDownload } = useDownloadActions(itemId);

  if (state === 'queued' || state === 'downloading') {
    return (
      <StatusBanner
        tone="success"
        icon="checkmark-circle"
        title={t('unavailable.queuedTitle')}
        detail={isOnline ? description : t('unavailable.queuedDetail')}
        action={{ label: t('common:cancel'), onPress: cancelDownload }}
      />
    );
  }
  return (
    <>
      {state === 'failed' && (
        <StatusBanner tone="warning" icon="alert-circle-outline" title={description} />
      )}
      <ActionButton
        variant={isOnline ? 'outline' : 'primary'}
        icon="arrow-down-circle-outline"
        label={appendSize(t('unavailable.enqueue'), bytes)}
        onPress={() => startDownload('textAndAudio')}
      />
    </>
  );
}

function UnavailableState({ item, onRetry }: { item?: IndexItem; onRetry(): void }) {
  const { t } = useTranslation(['downloads', 'common']);
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const isOnline = useIsOnline();
  const storedItemIds = useStoredItemIds();
  const artId = getDeity(item?.deity).emblemId;
  const retryButton = (
    <ActionButton icon="refresh" label={t('common:retry')} onPress={() => onRetry()} />
  );

  if (!item) {
    return (
      <EmptyState
        artId={artId}
        title={t('unavailable.unknownTitle')}
        message={t('unavailable.unknownMessage')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  const title = item.title[language];
  if (storedItemIds.has(item.id)) {
    return (
      <EmptyState
        artId={artId}
        title={t('common:loadFailed')}
        message={t('unavailable.storedMessage', { title })}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      artId={artId}
      badgeIcon="cloud-offline-outline"
      title={t('whenOnline')}
      message={t(isOnline ? 'unavailable.hostMessage' : 'unavailable.offlineMessage', { title })}
    >
      {isOnline && retryButton}
      {item.kind !== 'festival' && <QueueAction itemId={item.id} />}
    </EmptyState>
  );
}

/** The scrolling body, below the header, of a screen whose item could not be loaded. */
export function ItemUnavailable({ itemId, onRetry }: { itemId: string; onRetry(): void }) {
  const item = useIndexItem(itemId);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <UnavailableState item={item} onRetry={onRetry} />
      <SavedTextSuggestion unavailableItem={item} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'space-between' } });
