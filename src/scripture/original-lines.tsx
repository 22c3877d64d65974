import { Fragment } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Verse } from '@/catalog/types';
import { AppText } from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { ColorName } from '@/styles/theme';

import { splitLines } from './passage';
import { chooseScriptureVariant } from './scripture-variant';

interface OriginalLinesProps extends Pick<ViewProps, 'onLayout'> {
  passage: Pick<Verse, 'original' | 'speaker' | 'speakerLineIndex'>;
  recitedLineIndex?: number | null;
  color?: ColorName;
}

export function OriginalLines({ passage, recitedLineIndex, color, onLayout }: OriginalLinesProps) {
  const language = useLanguage();
  const { speaker, speakerLineIndex = 0 } = passage;
  const lines = splitLines(passage.original);
  const variant = chooseScriptureVariant(lines);
  return (
    <View onLayout={onLayout}>
      {lines.map((line, lineIndex) => (
        <Fragment key={lineIndex}>
          {speaker && lineIndex === speakerLineIndex && (
            <AppText variant="label" color="textSecondary" align="center">
              {speaker[language]}
            </AppText>
          )}
          <AppText
            variant={variant}
            color={lineIndex === recitedLineIndex ? 'textAccent' : color}
            align="center"
            accessibilityLanguage="hi"
          >
            {line}
          </AppText>
        </Fragment>
      ))}
    </View>
  );
}
