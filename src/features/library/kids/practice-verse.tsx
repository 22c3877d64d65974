import { useState } from 'react';

import type { Verse } from '@/catalog';
import { useLanguage } from '@/locales/use-language';
import { getVerseMeaning, MantraCard, useRecitedLineIndex } from '@/scripture';
import { ScrollTarget } from '@/scripture/auto-scroll';

import { KIDS_TRANSLATION_ID } from '../text-items';

/** Keeps the recited line in view while `isActive`. */
export function PracticeVerse({ verse, isActive }: { verse: Verse; isActive: boolean }) {
  const language = useLanguage();
  const lineIndex = useRecitedLineIndex(verse) ?? 0;
  const [linesLayout, setLinesLayout] = useState({ y: 0, height: 0 });
  const lineCount = verse.lineOffsetsMs?.length ?? 1;
  const fraction = lineIndex / Math.max(1, lineCount - 1);
  return (
    <ScrollTarget testID="practice-verse" isActive={isActive} lines={{ ...linesLayout, fraction }}>
      <MantraCard
        mantra={{ ...verse, meaning: getVerseMeaning(verse, KIDS_TRANSLATION_ID) }}
        isSyllabified={language === 'en'}
        onLinesLayout={({ nativeEvent }) => setLinesLayout(nativeEvent.layout)}
      />
    </ScrollTarget>
  );
}
