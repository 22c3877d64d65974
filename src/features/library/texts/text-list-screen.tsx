import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaybackBar } from '@/audio';
import { useCatalogIndex } from '@/catalog';
import {
  DeitySelector,
  EmptyState,
  IconButton,
  RowGroupItem,
  Screen,
  ScreenHeader,
} from '@/components';
import { OfflineBanner } from '@/downloads';
import { spacing } from '@/styles/theme';

import { OpenLibraryButton } from '../open-library-button';
import { listTexts, parseTextCategory } from '../text-items';
import { TextRow } from './text-row';

export function TextListScreen() {
  const { t } = useTranslation(['library', 'common']);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const category = parseTextCategory(useLocalSearchParams().category);
  const { items, deities } = useCatalogIndex();
  const [deityId, setDeityId] = useState<string | null>(null);
  const categoryTexts = listTexts(items, category);
  const categoryDeities = deities.filter(({ id }) =>
    categoryTexts.some(({ deity }) => deity === id),
  );
  const texts = categoryTexts.filter(({ deity }) => deityId === null || deity === deityId);

  return (
    <Screen>
      <ScreenHeader
        title={t(`categories.${category}`)}
        subtitle={t('textCount', { count: texts.length })}
        actions={
          <IconButton
            icon="search"
            label={t('common:search')}
            onPress={() => router.navigate('/search')}
          />
        }
      />
      <FlatList
        data={texts}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {categoryDeities.length > 1 && (
              <DeitySelector
                deities={categoryDeities}
                selectedDeityId={deityId}
                onSelect={setDeityId}
              />
            )}
            <OfflineBanner />
          </View>
        }
        ListEmptyComponent={
          <EmptyState artId="scripture" title={t('noTexts.title')} message={t('noTexts.message')}>
            <OpenLibraryButton />
          </EmptyState>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === texts.length - 1}>
            <View style={styles.row}>
              <TextRow item={item} />
            </View>
          </RowGroupItem>
        )}
      />
      <PlaybackBar hasBottomInset />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  listHeader: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
