import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { usePanchangNames } from '@/almanac';
import { ActionButton, AppText, SectionHeader, useTabPressScroll } from '@/components';
import type { HistoryEntry } from '@/database/practice-history-repository';
import { useFormatters } from '@/locales/use-formatters';
import { getCachedPanchang } from '@/panchang';
import { useDeviceDate } from '@/practice/use-device-date';
import { useSetting } from '@/store/use-settings';
import { spacing } from '@/styles/theme';
import { addDays, type IsoDate } from '@/time/zoned-time';

import { HistoryRow } from './history-row';
import { useDeleteEntry, type HistorySection } from './use-history';

const DateHeading = memo(function DateHeading({ date, today }: Record<'date' | 'today', IsoDate>) {
  const { t } = useTranslation('sadhana');
  const { appendYear, formatDate } = useFormatters();
  const { getFullTithiName } = usePanchangNames();
  const location = useSetting('location');

  function formatDayName() {
    if (date === today) return t('today');
    if (date === addDays(today, -1)) return t('yesterday');
    return appendYear(formatDate(date, 'short'), date, today);
  }

  const tithiName = location && getFullTithiName(getCachedPanchang(date, location).tithi[0].index);
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.dateHeading}>
      {tithiName ? `${formatDayName()} · ${tithiName}` : formatDayName()}
    </AppText>
  );
});

interface HistoryListProps {
  sections: HistorySection[];
  scrollProps: ScrollViewProps;
  onEndReached(): void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function HistoryList({ sections, scrollProps, onEndReached, children }: HistoryListProps) {
  const { t } = useTranslation(['sadhana', 'common']);
  const today = useDeviceDate();
  const deleteEntry = useDeleteEntry();
  const [isEditing, setIsEditing] = useState(false);
  const listRef = useRef<SectionList<HistoryEntry, HistorySection>>(null);
  useTabPressScroll(listRef);

  const editButton = (
    <ActionButton
      variant="text"
      isCompact
      label={t(isEditing ? 'common:done' : 'history.edit')}
      onPress={() => setIsEditing(!isEditing)}
      style={styles.editButton}
    />
  );
  return (
    <SectionList<HistoryEntry, HistorySection>
      ref={listRef}
      {...scrollProps}
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {sections.length > 0 && <SectionHeader title={t('history.title')} action={editButton} />}
        </View>
      }
      renderSectionHeader={({ section }) => <DateHeading date={section.key} today={today} />}
      renderItem={({ item, index, section }) => (
        <HistoryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isEditing={isEditing}
          onDelete={deleteEntry}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  header: { gap: spacing.md },
  editButton: { marginRight: -spacing.lg },
  dateHeading: { marginBottom: 6 },
});
