import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LiveText, ScreenScrollView } from '@/components';
import { spacing } from '@/styles/theme';

import { AvailabilityBanner } from './availability-banner';
import { NoResults } from './no-results';
import { ResultList } from './result-list';
import { ResultSkeleton } from './result-skeleton';
import { searchCatalog } from './search-index';
import { SearchSuggestions } from './search-suggestions';
import { useSearchIndex } from './use-search-index';

interface SearchContentProps {
  queryText: string;
  onChangeQuery(queryText: string): void;
}

/** Memoized, so that a keystroke renders the field at once and the results afterwards. */
export const SearchContent = memo(function SearchContent({
  queryText,
  onChangeQuery,
}: SearchContentProps) {
  const { t } = useTranslation('search');
  const { searchIndex, isLoading, availability, retryHost } = useSearchIndex();
  const results = useMemo(() => searchCatalog(searchIndex, queryText), [searchIndex, queryText]);
  const banner = <AvailabilityBanner availability={availability} retryHost={retryHost} />;

  function selectSuggestion(suggestion: string) {
    Keyboard.dismiss();
    onChangeQuery(suggestion);
  }

  if (queryText === '') {
    return (
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.suggestions}>
        {banner}
        <SearchSuggestions hasExamples={availability === 'complete'} onSelect={selectSuggestion} />
      </ScreenScrollView>
    );
  }

  const isPartial = Object.values(results).some(([bestResult]) => bestResult?.isPartial);
  return (
    <ResultList
      queryText={queryText}
      results={results}
      header={
        <View style={styles.notices}>
          {banner}
          {(isLoading || isPartial) && (
            <LiveText variant="bodySmall" color="textSecondary">
              {t(isLoading ? 'loading' : 'partialMatch')}
            </LiveText>
          )}
        </View>
      }
      emptyContent={
        isLoading ? (
          <ResultSkeleton />
        ) : (
          <NoResults isOffline={availability === 'offline'} onClear={() => onChangeQuery('')} />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  suggestions: { paddingTop: spacing.xs },
  notices: { gap: spacing.sm, paddingTop: spacing.xs },
});
