import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mantra } from '@/catalog';
import { AppText, TextSpan } from '@/components';
import { useLanguage } from '@/locales/use-language';
import {
  getTransliteration,
  MeaningText,
  PronunciationButton,
  splitLines,
  useRecitedLineIndex,
} from '@/scripture';
import { AutoScrollView, ScrollTarget } from '@/scripture/auto-scroll';
import { useSetting } from '@/store/use-settings';
import { clampValue } from '@/styles/clamp-value';
import { spacing, type ColorName } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { getAhutiChant, type AhutiChant } from '../rules/ahuti-chant';
import { getAhutiCount, getStep, type PlayerState } from '../rules/player-state';
import { AhutiCounter } from './ahuti-counter';
import type { StepProps } from './player-props';
import { StepInstruction } from './step-instruction';

const COUNTER_SIZE_RANGE = { min: 96, max: 340 };
/** The part of the step's height that the counter takes. The text scrolls in the rest. */
const COUNTER_HEIGHT_FRACTIONS = { regularText: 0.58, largeText: 0.48, reading: 0.3 };

/** The full instruction is in view, and the offering has either not begun or is complete. */
function isReadingInstruction(state: PlayerState): boolean {
  if (getStep(state).isAbridged) return false;
  const { type } = state.segment;
  return type === 'awaitingUser' || (type === 'instruction' && getAhutiCount(state) === 0);
}

/** The lines run on, so that a whole chant fits above the counter. */
function ChantLines({ mantra, chant }: { mantra: Mantra; chant: AhutiChant }) {
  const transliterationStyle = useSetting('transliterationStyle');
  const recitedLineIndex = useRecitedLineIndex(mantra);

  function renderLines(text: string, color: ColorName) {
    const lines = splitLines(text).slice(chant.startLineIndex, chant.endLineIndex);
    return lines.map((line, index) => (
      <TextSpan
        key={index}
        color={chant.startLineIndex + index === recitedLineIndex ? 'textAccent' : color}
      >
        {index === 0 ? line : ` ${line}`}
      </TextSpan>
    ));
  }

  return (
    <View>
      <AppText variant="scriptureCompact" align="center" accessibilityLanguage="hi" maxScale={1.3}>
        {renderLines(mantra.original, 'textPrimary')}
      </AppText>
      <AppText variant="transliteration" align="center">
        {renderLines(getTransliteration(mantra, transliterationStyle), 'textSecondary')}
      </AppText>
    </View>
  );
}

/** The counter lies outside the scrolling text, so that it stays still during the offering. */
export function AhutiStep({ session, state, onOpenPronunciation }: StepProps) {
  const language = useLanguage();
  const textSize = useIsLargeText() ? 'largeText' : 'regularText';
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const { segment } = state;
  const step = getStep(state);
  const count = getAhutiCount(state);
  const chant =
    segment.type === 'ahuti'
      ? segment.chant
      : getAhutiChant(step, Math.min(count, step.ahutiTarget - 1));
  const isReading = isReadingInstruction(state);
  const isSpoken = segment.type === 'instruction';
  const isInstructionActive = isSpoken || isReading;
  const heightFraction = COUNTER_HEIGHT_FRACTIONS[isReading ? 'reading' : textSize];
  const availableSize = Math.min(layout.width - 2 * spacing.gutter, layout.height * heightFraction);

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.step}>
      <AutoScrollView requestId={session.requestId}>
        <ScrollTarget
          isActive={isInstructionActive}
          spokenFraction={isSpoken ? 1 : 0}
          style={styles.instruction}
        >
          <AppText role="heading" variant="heading" align="center" maxScale={1.6}>
            {step.title[language]}
          </AppText>
          <StepInstruction state={state} align="center" />
        </ScrollTarget>
        {step.mantra && (
          <ScrollTarget isActive={!isInstructionActive} isLast spokenFraction={0}>
            <ChantLines mantra={step.mantra} chant={chant} />
            <MeaningText meaning={step.mantra.meaning} color="textSecondary" align="center" />
            <PronunciationButton onPress={onOpenPronunciation} />
          </ScrollTarget>
        )}
      </AutoScrollView>
      <AhutiCounter
        count={count}
        target={step.ahutiTarget}
        size={clampValue(availableSize, COUNTER_SIZE_RANGE.min, COUNTER_SIZE_RANGE.max)}
        onPress={session.tapAhuti}
      />
    </View>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 }, instruction: { gap: 0 } });
