import { StyleSheet, View } from 'react-native';

import { RahuKaalBanner } from '@/almanac';
import { AppText, Thumbnail } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { MantraCard, PronunciationButton } from '@/scripture';
import { AutoScrollView, ORIGINAL_HEIGHT_FRACTION, ScrollTarget } from '@/scripture/auto-scroll';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';
import { useNowMs } from '@/time/use-now';

import { getStep, type PlayerState } from '../rules/player-state';
import { SankalpCard } from '../sankalp/sankalp-card';
import { DeityPicture } from './deity-picture';
import { MoonriseBanner } from './moonrise-banner';
import type { StepProps } from './player-props';
import { StepInstruction } from './step-instruction';
import { StepText } from './step-text';

function InstructionSection({ state }: { state: PlayerState }) {
  const language = useLanguage();
  const nowMs = useNowMs();
  const isLargeText = useIsLargeText();
  const { title, illustrationId, purpose, mantra, pauseSec } = getStep(state);
  const isSpoken = state.segment.type === 'instruction';
  // The instruction returns to view while the user acts on it, unless they may still be reading.
  const isActedOn = !purpose && ['countdown', 'awaitingUser'].includes(state.segment.type);
  return (
    <ScrollTarget isActive={isSpoken || isActedOn} spokenFraction={isSpoken ? 1 : 0}>
      {state.stepIndex === 0 && <RahuKaalBanner instantMs={nowMs} hasDetail={!isLargeText} />}
      <View style={styles.heading}>
        <Thumbnail artId={illustrationId} size={56} />
        <AppText role="heading" variant="title" maxScale={1.2} style={styles.title}>
          {title[language]}
        </AppText>
      </View>
      {pauseSec === undefined && !mantra && <MoonriseBanner festivalId={state.rite.festivalId} />}
      <StepInstruction state={state} variant="bodyLarge" />
    </ScrollTarget>
  );
}

export function StandardStep({ session, state, onOpenPronunciation }: StepProps) {
  const { segment, rite } = state;
  const { mantra, purpose, textId } = getStep(state);
  const isCardSpoken = segment.type === (purpose ? 'vow' : 'mantra');
  const card = purpose ? (
    <SankalpCard opening={mantra} purpose={purpose} />
  ) : (
    mantra && <MantraCard mantra={mantra} />
  );

  return (
    <AutoScrollView requestId={session.requestId}>
      <InstructionSection state={state} />
      {card && (
        <ScrollTarget
          isActive={segment.type === 'mantra' || segment.type === 'vow'}
          isLast={textId === undefined}
          spokenFraction={isCardSpoken ? ORIGINAL_HEIGHT_FRACTION : 0}
        >
          {card}
          <PronunciationButton onPress={onOpenPronunciation} />
        </ScrollTarget>
      )}
      {textId !== undefined && <StepText session={session} state={state} />}
      {!card && textId === undefined && <DeityPicture deityId={rite.deity} />}
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
