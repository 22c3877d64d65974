import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { OrnamentDivider, VerseCard } from '@/components';

import { MeaningText } from './meaning-text';
import { OriginalLines } from './original-lines';
import type { Passage } from './passage';
import type { Meaning } from './translations';
import { TransliterationLines } from './transliteration-lines';
import { useRecitedLineIndex } from './use-recited-line-index';

interface MantraCardProps {
  /** A mantra, or a verse together with its meaning. */
  mantra: Passage & { meaning: Meaning };
  isSyllabified?: boolean;
  /** Measures the transliteration if `isSyllabified`, and otherwise the original. */
  onLinesLayout?: ViewProps['onLayout'];
  /** Shown under the meaning. */
  children?: ReactNode;
}

/** The original, transliteration and meaning. While its clip plays, the line is highlighted. */
export function MantraCard({ mantra, isSyllabified, onLinesLayout, children }: MantraCardProps) {
  const recitedLineIndex = useRecitedLineIndex(mantra);
  return (
    <VerseCard>
      <OriginalLines
        passage={mantra}
        recitedLineIndex={recitedLineIndex}
        onLayout={isSyllabified ? undefined : onLinesLayout}
      />
      <TransliterationLines
        passage={mantra}
        recitedLineIndex={recitedLineIndex}
        isSyllabified={isSyllabified}
        onLayout={isSyllabified ? onLinesLayout : undefined}
      />
      <OrnamentDivider />
      <MeaningText meaning={mantra.meaning} align="center" />
      {children}
    </VerseCard>
  );
}
