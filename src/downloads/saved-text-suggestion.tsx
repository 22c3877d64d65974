import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCatalogIndex, useDeityLookup, useStoredItemIds, type IndexItem } from '@/catalog';
import { isBundledItem } from '@/catalog/bundled-catalog';
import { AppText, ContentRow, RowGroup } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { useServices } from '@/services/services-context';
import { spacing } from '@/styles/theme';

/** Prefers a text that the user chose to save, then one of the same deity. */
function selectSuggestion(storedTexts: IndexItem[], deityId: string | undefined) {
  const downloadedTexts = storedTexts.filter((text) => !isBundledItem(text));
  const candidates = downloadedTexts.length > 0 ? downloadedTexts : storedTexts;
  return candidates.find((text) => text.deity === deityId) ?? candidates[0];
}

/** Links to a stored text to read in place of `unavailableItem`. */
export function SavedTextSuggestion({ unavailableItem }: { unavailableItem?: IndexItem }) {
  const { t } = useTranslation('downloads');
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const storedItemIds = useStoredItemIds();
  const audioEntityIds = useStore(useServices().downloads.store, (state) => state.audioEntityIds);
  const storedTexts = useCatalogIndex().items.filter(
    ({ id, kind }) => kind === 'text' && id !== unavailableItem?.id && storedItemIds.has(id),
  );
  const text = selectSuggestion(storedTexts, unavailableItem?.deity);
  if (!text) return null;

  return (
    <View style={styles.suggestion}>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('unavailable.suggestion')}
      </AppText>
      <RowGroup>
        <ContentRow
          artId={getDeity(text.deity).emblemId}
          title={text.title[language]}
          detail={t(audioEntityIds.has(text.id) ? 'descriptions.saved' : 'descriptions.textSaved')}
          onPress={() => router.navigate(`/reader/${text.id}`)}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ suggestion: { gap: spacing.sm } });
