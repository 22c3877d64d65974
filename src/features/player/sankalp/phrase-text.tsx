import { AppText, TextSpan, type AppTextProps } from '@/components';

import type { SankalpScript } from './compose-sankalp';
import type { Phrase } from './phrase';

export function PhraseText({ phrase, ...textProps }: AppTextProps & { phrase: Phrase }) {
  return (
    <AppText align="center" {...textProps}>
      {phrase.map(({ text, isFilledIn }, partIndex) =>
        isFilledIn ? (
          <TextSpan key={partIndex} color="textAccent">
            {text}
          </TextSpan>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

/** Only the transliteration typeface has the IAST letters. */
export const SCRIPT_TEXT_PROPS: Record<SankalpScript, AppTextProps> = {
  devanagari: { variant: 'scriptureCompact', align: 'center', accessibilityLanguage: 'hi' },
  easy: { variant: 'translation', align: 'center' },
  iast: { variant: 'transliteration', align: 'center' },
};
