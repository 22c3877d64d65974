import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, StatusBanner, Thumbnail } from '@/components';
import type { UserTableName } from '@/database/backup-schema';
import { formatCount } from '@/features/sadhana';
import { spacing } from '@/styles/theme';

const CATEGORIES = [
  { name: 'jaapSessions', artId: 'mala', tables: ['jaap_sessions'] },
  { name: 'completedPoojas', artId: 'diya', tables: ['pooja_completions'] },
  { name: 'unfinishedPoojas', artId: 'bell', tables: ['pooja_progress'] },
  { name: 'favourites', artId: 'om', tables: ['favourites'] },
  { name: 'bookmarks', artId: 'flowers', tables: ['bookmarks'] },
  { name: 'readingPositions', artId: 'scripture', tables: ['reading_progress'] },
  { name: 'checklists', artId: 'thali', tables: ['samagri_checks', 'festival_checks'] },
] as const;

/** The fallback is for `chapter_progress`, whose rows no category counts. */
export function getCategoryName(table: UserTableName) {
  const category = CATEGORIES.find(({ tables }) => tables.some((name) => name === table));
  return category?.name ?? 'readingPositions';
}

/** Omits the categories that have no records. */
export function RecordSummary({ getRowCount }: { getRowCount(table: UserTableName): number }) {
  const { t } = useTranslation('settings', { keyPrefix: 'backup' });
  const categories = CATEGORIES.map((category) => ({
    ...category,
    rowCount: category.tables.map(getRowCount).reduce((total, rowCount) => total + rowCount),
  })).filter(({ rowCount }) => rowCount > 0);

  if (categories.length === 0) {
    return <StatusBanner tone="info" icon="information-circle-outline" title={t('noRecords')} />;
  }
  return (
    <RowGroup>
      {categories.map(({ name, artId, rowCount }) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`categories.${name}`)}, ${formatCount(rowCount)}`}
          style={styles.row}
        >
          <Thumbnail artId={artId} size={36} />
          <AppText variant="bodyMedium" style={styles.name}>
            {t(`categories.${name}`)}
          </AppText>
          <AppText variant="subtitle">{formatCount(rowCount)}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
});
