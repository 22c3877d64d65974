import { View, type ViewProps } from 'react-native';

import { AppText } from '@/components';
import { useSetting } from '@/store/use-settings';

import { getTransliteration } from './easy-spelling';
import { isProse, splitLines, type Passage } from './passage';
import { formatSyllables } from './syllables';

interface TransliterationLinesProps extends Pick<ViewProps, 'onLayout'> {
  passage: Pick<Passage, 'language' | 'transliteration'>;
  recitedLineIndex?: number | null;
  /** Pronunciation help: larger, upright and in easy spelling, whatever the setting. */
  isSyllabified?: boolean;
}

export function TransliterationLines({
  passage,
  recitedLineIndex,
  isSyllabified = false,
  onLayout,
}: TransliterationLinesProps) {
  const style = useSetting('transliterationStyle');
  if (isProse(passage)) return null;

  const lines = isSyllabified
    ? splitLines(passage.transliteration).map((line) => formatSyllables(line, passage.language))
    : splitLines(getTransliteration(passage, style));
  const color = isSyllabified ? 'textPrimary' : 'textSecondary';
  return (
    <View onLayout={onLayout}>
      {lines.map((line, lineIndex) => (
        <AppText
          key={lineIndex}
          variant={isSyllabified ? 'bodyLarge' : 'transliteration'}
          color={lineIndex === recitedLineIndex ? 'textAccent' : color}
          align="center"
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}
