import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Mantra } from '@/catalog';
import { AppText } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { getTransliteration, splitLines } from '@/scripture';
import { useSetting } from '@/store/use-settings';
import { spacing } from '@/styles/theme';
import type { TextVariant } from '@/styles/typography';

import { joinPadas, removeDandas } from '../mantra-text';

/** In a shorter window, a verse in both scripts would leave too little room for the mala. */
const TALL_WINDOW_HEIGHT = 760;
const MAX_DISPLAY_LENGTH = 20;
const MAX_TEXT_SCALE = 1.15;

function chooseVariant(original: string, isVerse: boolean): TextVariant {
  if (isVerse) return 'translation';
  return original.length > MAX_DISPLAY_LENGTH ? 'scripture' : 'display';
}

export function CounterMantra({ mantra }: { mantra: Mantra }) {
  const language = useLanguage();
  const transliteration = getTransliteration(mantra, useSetting('transliterationStyle'));
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const isVerse = splitLines(mantra.original).length > 1;
  const hasRoomForBothScripts = isTallWindow || !isVerse;
  const original = isVerse ? joinPadas(mantra.original) : removeDandas(mantra.original);

  return (
    <View style={styles.mantra}>
      {(hasRoomForBothScripts || language === 'hi') && (
        <AppText
          variant={chooseVariant(original, isVerse)}
          color="textAccent"
          align="center"
          maxScale={MAX_TEXT_SCALE}
        >
          {original}
        </AppText>
      )}
      {language === 'en' && (
        <AppText
          variant="transliteration"
          color="textSecondary"
          align="center"
          maxScale={MAX_TEXT_SCALE}
        >
          {splitLines(transliteration).join(' ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mantra: { zIndex: 1, paddingHorizontal: spacing.gutter } });
