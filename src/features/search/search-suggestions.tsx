import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalogIndex } from '@/catalog';
import { AppText, DeitySelector, FilterChip, Icon, SectionHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

interface SearchSuggestionsProps {
  /** The examples name items that need not be on the phone. */
  hasExamples: boolean;
  onSelect(queryText: string): void;
}

/** Must be a direct child of ScreenScrollView. */
export function SearchSuggestions({ hasExamples, onSelect }: SearchSuggestionsProps) {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { deities } = useCatalogIndex();

  function selectDeity(deityId: string | null) {
    const deity = deities.find(({ id }) => id === deityId);
    if (deity) onSelect(deity.name[language]);
  }

  return (
    <>
      <SectionHeader title={t('suggestions.deities')} />
      <DeitySelector
        deities={deities}
        selectedDeityId={null}
        hasAllOption={false}
        onSelect={selectDeity}
      />
      {hasExamples && (
        <>
          <SectionHeader title={t('suggestions.title')} />
          <View style={styles.examples}>
            {t('suggestions.queries', { returnObjects: true }).map((queryText) => (
              <FilterChip
                key={queryText}
                role="button"
                aria-selected={undefined}
                label={queryText}
                isSelected={false}
                onPress={() => onSelect(queryText)}
                style={styles.example}
              />
            ))}
          </View>
        </>
      )}
      <View style={styles.hint}>
        <Icon name="lock-closed-outline" size={20} color="textSecondary" />
        <AppText variant="bodySmall" color="textSecondary" style={styles.hintText}>
          {t('suggestions.hint')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  example: { maxWidth: '100%', paddingHorizontal: spacing.lg },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  hintText: { flex: 1 },
});
