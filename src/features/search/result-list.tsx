import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIndexItem } from '@/catalog';
import { ActionButton, RowGroupItem, SectionHeader } from '@/components';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';

import { listResultGroups } from './result-groups';
import { ResultRow } from './result-row';
import type { ResultGroup, SearchResult, SearchResults } from './search-index';

const COLLAPSED_ROW_COUNT = 3;
/** Three collapsed sections, each with its header and footer cells. */
const INITIAL_CELL_COUNT = 15;

interface GroupHeaderProps {
  group: ResultGroup;
  resultCount: number;
  isExpanded: boolean;
  onToggle(): void;
}

function GroupHeader({ group, resultCount, isExpanded, onToggle }: GroupHeaderProps) {
  const { t } = useTranslation('search');
  const title = t(`groups.${group}`);
  const isExpandable = resultCount > COLLAPSED_ROW_COUNT;
  const actionLabel = isExpanded ? t('showFewer') : t('seeAll', { resultCount });
  return (
    <View style={styles.groupHeader}>
      <SectionHeader
        title={title}
        detail={isExpandable ? undefined : t('resultCount', { count: resultCount })}
        action={
          isExpandable && (
            <ActionButton
              variant="text"
              isCompact
              label={actionLabel}
              aria-label={t('groupAction', { action: actionLabel, group: title })}
              aria-expanded={isExpanded}
              onPress={onToggle}
              style={styles.groupAction}
            />
          )
        }
      />
    </View>
  );
}

const ResultCell = memo(function ResultCell({
  result,
  ...position
}: {
  result: SearchResult;
  isFirst: boolean;
  isLast: boolean;
}) {
  const item = useIndexItem(result.id);
  return (
    <RowGroupItem {...position}>
      <View style={styles.cell}>{item && <ResultRow item={item} result={result} />}</View>
    </RowGroupItem>
  );
});

interface ResultListProps {
  queryText: string;
  results: SearchResults;
  header: ReactElement;
  emptyContent: ReactElement;
}

/** A change of `queryText` collapses the groups and scrolls to the top. */
export function ResultList({ queryText, results, header, emptyContent }: ResultListProps) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<SectionList<SearchResult, { key: ResultGroup }>>(null);
  const [expansion, setExpansion] = useState({ queryText, groups: [] as ResultGroup[] });
  if (expansion.queryText !== queryText) setExpansion({ queryText, groups: [] });
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [queryText]);

  const isExpanded = (group: ResultGroup) => expansion.groups.includes(group);
  function toggleGroup(group: ResultGroup) {
    const otherGroups = expansion.groups.filter((expandedGroup) => expandedGroup !== group);
    setExpansion({ queryText, groups: isExpanded(group) ? otherGroups : [...otherGroups, group] });
    Keyboard.dismiss();
  }

  const sections = listResultGroups(results).map((group) => ({
    key: group,
    data: isExpanded(group) ? results[group] : results[group].slice(0, COLLAPSED_ROW_COUNT),
  }));
  return (
    <SectionList
      ref={listRef}
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      renderSectionHeader={({ section: { key: group } }) => (
        <GroupHeader
          group={group}
          resultCount={results[group].length}
          isExpanded={isExpanded(group)}
          onToggle={() => toggleGroup(group)}
        />
      )}
      renderItem={({ item, index, section }) => (
        <ResultCell
          result={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  // The margin cancels that of SectionHeader, since the preceding card has its own.
  groupHeader: {
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  groupAction: { paddingHorizontal: 0 },
  cell: { paddingHorizontal: spacing.lg },
});
