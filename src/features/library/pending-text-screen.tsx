import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIndexItem } from '@/catalog';
import { Screen, ScreenHeader, Skeleton } from '@/components';
import { ItemUnavailable } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

interface PendingTextScreenProps {
  textId: string;
  /** The query that has no data yet. */
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** The screen of a text that is loading, or that could not be loaded. */
export function PendingTextScreen({ textId, query }: PendingTextScreenProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const item = useIndexItem(textId);
  return (
    <Screen>
      <ScreenHeader
        title={item?.title[language]}
        subtitle={language === 'en' ? item?.title.hi : undefined}
      />
      {query.isError ? (
        <ItemUnavailable itemId={textId} onRetry={query.refetch} />
      ) : (
        <View
          accessible
          aria-busy
          aria-label={t('loading')}
          role="progressbar"
          style={styles.skeletons}
        >
          <Skeleton height={24} width="36%" />
          <Skeleton height={200} />
          <Skeleton height={18} />
          <Skeleton height={18} />
          <Skeleton height={18} width="64%" />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.md, padding: spacing.gutter } });
