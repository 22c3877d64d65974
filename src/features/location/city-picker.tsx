import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppText, ScreenScrollView, SearchField } from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { UserLocation } from '@/store/settings';
import { spacing } from '@/styles/theme';
import { useIsCompactLayout } from '@/styles/use-is-compact-layout';

import { getCityLocation, type City } from './city-list';
import { CityResults } from './city-results';
import { SunPreview } from './sun-preview';
import { useCitySearch } from './use-city-search';

const MAX_QUERY_LENGTH = 60;

interface CityPickerProps {
  /** Shown above the search field. A compact layout hides it during a search. */
  introduction?: ReactNode;
  /** Shown below the search field while that is blank. */
  idleContent?: ReactNode;
  /** Shown above the confirmation button. */
  progressIndicator?: ReactNode;
  autoFocus?: boolean;
  onConfirm(location: UserLocation): void;
}

/** Must be a direct child of Screen, since the keyboard's overlap is measured from the parent. */
export function CityPicker({
  introduction,
  idleContent,
  progressIndicator,
  autoFocus,
  onConfirm,
}: CityPickerProps) {
  const { t } = useTranslation('location');
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const [query, setQuery] = useState('');
  const [selectedCity, setSelectedCity] = useState<City | null>(null);
  const search = useCitySearch(query);
  const isSearching = query.trim() !== '';

  function changeQuery(text: string) {
    setQuery(text);
    setSelectedCity(null);
  }

  function selectCity(city: City) {
    Keyboard.dismiss();
    setSelectedCity(city);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.picker}>
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        {!(isCompact && isSearching) && introduction}
        <SearchField
          label={t('searchLabel')}
          value={query}
          onChangeText={changeQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={autoFocus}
        />
        {isSearching ? (
          <CityResults
            search={search}
            query={query}
            selectedCity={selectedCity}
            onSelect={selectCity}
          />
        ) : (
          <>
            <AppText variant="bodySmall" color="textSecondary">
              {t('searchHint')}
            </AppText>
            {idleContent}
          </>
        )}
      </ScreenScrollView>
      {selectedCity && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          <SunPreview location={selectedCity} />
          {progressIndicator}
          <ActionButton
            label={t('useCity', { cityName: selectedCity.name[language] })}
            onPress={() => onConfirm(getCityLocation(selectedCity))}
          />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  content: { paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
