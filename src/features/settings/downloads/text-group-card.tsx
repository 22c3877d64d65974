import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalogIndex, useIsOnline } from '@/catalog';
import { Card, ContentRow, IconButton, ProgressBar, showToast } from '@/components';
import type { DownloadWithItem } from '@/downloads';
import { useServices } from '@/services/services-context';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { SaveTextsButton } from './save-texts-button';
import { summarizeTextGroup } from './text-group-summary';

interface TextGroupProps {
  textDownloads: DownloadWithItem[];
}

function CancelButton({ textDownloads }: TextGroupProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { mutate: cancelDownloads } = useMutation({
    mutationFn: useServices().downloads.cancelDownloads,
    onError: () => showToast({ message: t('common:saveFailed') }),
  });
  const queuedDownloads = textDownloads.filter(({ state }) => state === 'queued');
  return (
    <IconButton
      icon="stop-circle-outline"
      label={t('texts.cancel')}
      onPress={() => cancelDownloads(queuedDownloads.map(({ contentId }) => contentId))}
      style={styles.cancelButton}
    />
  );
}

/** Summarizes the text-only downloads, and offers to save the rest of the catalog. */
export function TextGroupCard({ textDownloads }: TextGroupProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'texts' });
  const { downloads } = useServices();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { totalCount, savedCount, queuedCount, failedCount, outdatedCount, isCatalogStored } =
    summarizeTextGroup(textDownloads, useCatalogIndex().items, downloads.getStatus);
  const isSaving = queuedCount > 0;
  const isComplete = isCatalogStored && queuedCount + failedCount + outdatedCount === 0;

  function formatDetail() {
    if (isSaving) return t(isOnline ? 'progress' : 'waiting', { savedCount, totalCount });
    if (failedCount > 0) return t('failed', { failedCount });
    if (outdatedCount > 0) return t('outdated', { count: outdatedCount });
    if (totalCount === 0) return t('invitation');
    return t(isComplete ? 'allSaved' : 'someSaved', { savedCount });
  }

  return (
    <Card style={styles.card}>
      <ContentRow
        artId={isLargeText ? undefined : 'scripture'}
        title={t('title')}
        detail={formatDetail()}
        detailColor={failedCount > 0 && !isSaving ? 'warning' : 'textSecondary'}
        trailing={isSaving ? <CancelButton textDownloads={textDownloads} /> : undefined}
        onPress={totalCount > 0 ? () => router.navigate('/settings/saved-texts') : undefined}
      />
      {!isComplete && (
        <View style={styles.footer}>
          {isSaving ? (
            <ProgressBar fraction={savedCount / totalCount} />
          ) : (
            <SaveTextsButton variant="tonal" label={t(isCatalogStored ? 'updateAll' : 'saveAll')} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  cancelButton: { marginRight: -spacing.sm },
  footer: { paddingBottom: spacing.lg },
});
