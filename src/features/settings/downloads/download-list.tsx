import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IndexItem } from '@/catalog';
import { ActionButton, ConfirmationSheet, RowGroupItem, showToast } from '@/components';
import type { DownloadWithItem } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { useServices } from '@/services/services-context';
import { spacing } from '@/styles/theme';

import { GroupHeading } from '../setting-rows';
import { DownloadRow } from './download-row';
import { buildDownloadSections, type DownloadSection } from './download-sections';

interface DownloadListProps {
  listedDownloads: DownloadWithItem[];
  /** Summarized by `children` instead of being listed. "Delete all" includes them. */
  groupedDownloads?: DownloadWithItem[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function DownloadList({
  listedDownloads,
  groupedDownloads = [],
  children,
}: DownloadListProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { downloads } = useServices();
  const language = useLanguage();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [deletionTarget, setDeletionTarget] = useState<IndexItem | 'all' | null>(null);
  const allIds = [...listedDownloads, ...groupedDownloads].map(({ contentId }) => contentId);
  const { mutate: deleteDownloads } = useMutation({
    mutationFn: downloads.deleteDownloads,
    onError: () => showToast({ message: t('downloads.deleteFailed') }),
  });

  function confirmDeletion(target: IndexItem | 'all') {
    setDeletionTarget(null);
    deleteDownloads(target === 'all' ? allIds : [target.id]);
  }

  return (
    <>
      <SectionList<DownloadWithItem, DownloadSection>
        sections={buildDownloadSections(listedDownloads, downloads.getStatus)}
        keyExtractor={({ contentId }) => contentId}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderSectionHeader={({ section }) => (
          <GroupHeading title={t(`downloads.${section.key}`)} />
        )}
        renderItem={({ item: download, index, section }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <View style={styles.row}>
              <DownloadRow item={download.item} onDelete={setDeletionTarget} />
            </View>
          </RowGroupItem>
        )}
        ListFooterComponent={
          allIds.length > 1 ? (
            <ActionButton
              variant="text"
              label={t('downloads.deleteAll')}
              onPress={() => setDeletionTarget('all')}
            />
          ) : null
        }
      />
      {deletionTarget && (
        <ConfirmationSheet
          isOpen
          title={
            deletionTarget === 'all'
              ? t('downloads.deleteAllQuestion', { itemCount: allIds.length })
              : t('downloads.deleteItemQuestion', { title: deletionTarget.title[language] })
          }
          message={t('downloads.deleteMessage')}
          cancelLabel={t('downloads.keep')}
          confirmLabel={t('common:delete')}
          onCancel={() => setDeletionTarget(null)}
          onConfirm={() => confirmDeletion(deletionTarget)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
