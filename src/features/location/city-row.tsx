import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon, TextSpan } from '@/components';
import { hasDevanagari } from '@/locales/scripts';
import { useLanguage } from '@/locales/use-language';
import type { Language } from '@/store/settings';
import { spacing } from '@/styles/theme';

import type { City } from './city-list';

interface CityRowProps {
  city: City;
  query: string;
  isSelected: boolean;
  onSelect(): void;
}

/** Zero for Devanagari, where a span boundary would detach a vowel sign from its consonant. */
function getHighlightLength(name: string, query: string): number {
  const prefix = query.trim().toLowerCase();
  return !hasDevanagari(name) && name.toLowerCase().startsWith(prefix) ? prefix.length : 0;
}

/** The Hindi interface shows the English name only to a user who has typed Latin letters. */
function getOtherName({ name }: City, language: Language, query: string): string | undefined {
  if (language === 'en') return name.hi;
  return hasDevanagari(query) ? undefined : name.en;
}

export function CityRow({ city, query, isSelected, onSelect }: CityRowProps) {
  const language = useLanguage();
  const name = city.name[language];
  const otherName = getOtherName(city, language, query);
  const areaName = city.area.name[language];
  const highlightLength = getHighlightLength(name, query);
  return (
    <AppPressable
      role="radio"
      aria-label={`${name}, ${areaName}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.row}
    >
      <Icon name="location-outline" color="textSecondary" />
      <View style={styles.text}>
        <AppText variant="subtitle">
          <TextSpan color="textAccent">{name.slice(0, highlightLength)}</TextSpan>
          {name.slice(highlightLength)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {otherName ? `${otherName} · ${areaName}` : areaName}
        </AppText>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={26} color="accent" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
