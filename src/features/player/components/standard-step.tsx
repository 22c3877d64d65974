import { StyleSheet, View } from 'react-native';

import { RahuKaalBanner } from '@/almanac';
import { AppText, ArchFrame, Mandala, Thumbnail } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { MantraCard } from '@/scripture';
import { spacing } from '@/styles/theme';
import { useNowMs } from '@/time/use-now';

import { getStep } from '../rules/player-state';
import { SankalpCard } from '../sankalp/sankalp-card';
import { AutoScrollView, ScrollTarget } from './auto-scroll';
import type { StepProps } from './player-props';
import { PronunciationButton } from './pronunciation-sheet';
import { StepInstruction } from './step-instruction';
import { StepText } from './step-text';

const MANDALA_SIZE = 200;

export function StandardStep({ session, state, onOpenPronunciation }: StepProps) {
  const language = useLanguage();
  const nowMs = useNowMs();
  const { segment, rite, stepIndex } = state;
  const { type, title, illustrationId, mantra, textId } = getStep(state);
  const purpose = type === 'sankalp' ? rite.sankalpPurpose : undefined;
  const card = purpose ? (
    <SankalpCard opening={mantra} purpose={purpose} />
  ) : (
    mantra && <MantraCard mantra={mantra} />
  );
  const hasRecitation = card !== undefined || textId !== undefined;

  return (
    <AutoScrollView>
      <ScrollTarget isActive={segment.type === 'instruction'}>
        {stepIndex === 0 && <RahuKaalBanner instantMs={nowMs} />}
        <View style={styles.heading}>
          {hasRecitation && <Thumbnail artId={illustrationId} size={56} />}
          <AppText role="heading" variant="title" style={styles.title}>
            {title[language]}
          </AppText>
        </View>
        <StepInstruction state={state} variant="bodyLarge" />
      </ScrollTarget>
      {card && (
        <ScrollTarget isActive={['mantra', 'vow', 'purpose'].includes(segment.type)}>
          {card}
          <PronunciationButton onPress={onOpenPronunciation} />
        </ScrollTarget>
      )}
      {textId !== undefined && <StepText session={session} state={state} />}
      {!hasRecitation && (
        <View style={styles.picture}>
          <Mandala size={MANDALA_SIZE} />
          <ArchFrame artId={illustrationId} width={112} />
        </View>
      )}
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  picture: { flexGrow: 1, minHeight: MANDALA_SIZE, alignItems: 'center', justifyContent: 'center' },
});
