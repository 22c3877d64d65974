import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VoiceSheet } from '@/audio';
import { ConfirmationSheet, Screen, useLeaveConfirmation } from '@/components';
import { PronunciationSheet } from '@/scripture';
import { useTapGuard } from '@/services/double-tap';
import { usePracticeMode } from '@/services/use-practice-mode';

import {
  countRemainingAhutis,
  getAhutiCount,
  getStep,
  type PlayerState,
} from '../rules/player-state';
import { getRiteKind } from '../rules/rite';
import { AhutiStep } from './ahuti-step';
import { PaceControl } from './pace-control';
import { FailureBanners } from './player-banners';
import { PlayerControls } from './player-controls';
import { PlayerHeader } from './player-header';
import type { PlayerProps } from './player-props';
import { StandardStep } from './standard-step';
import { StepListSheet } from './step-list-sheet';
import { StepTransition } from './step-transition';

type SheetName = 'steps' | 'voice' | 'pronunciation' | 'skipAhutis';

/** The step's mantra and, in a sankalp, its purpose. */
function listPassages(state: PlayerState) {
  const { mantra, purpose } = getStep(state);
  const purposePassage = purpose && { ...purpose, language: 'sa' as const };
  return [mantra, purposePassage].filter((passage) => passage !== undefined);
}

export function PlayerView(props: PlayerProps) {
  const { session, state } = props;
  const { t } = useTranslation('player');
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const leaveConfirmation = useLeaveConfirmation(true);
  const runGuarded = useTapGuard(`${state.stepIndex}/${sheetName}/${leaveConfirmation.isOpen}`);
  const isCovered = !useIsFocused() || sheetName !== null || leaveConfirmation.isOpen;
  const step = getStep(state);
  const remainingCount = countRemainingAhutis(state);
  const riteKind = getRiteKind(state.rite);
  const StepContent = step.type === 'ahuti' ? AhutiStep : StandardStep;
  const closeSheet = () => setSheetName(null);

  usePracticeMode();
  useEffect(() => (isCovered ? session.suspendGuidance() : undefined), [isCovered, session]);

  function completeStep() {
    closeSheet();
    session.dispatchAction({ type: 'completeStep', stepIndex: state.stepIndex });
  }

  function requestNextStep() {
    if (remainingCount > 0) setSheetName('skipAhutis');
    else completeStep();
  }

  return (
    <Screen>
      <PlayerHeader
        state={state}
        onOpenSteps={() => setSheetName('steps')}
        onOpenVoice={() => setSheetName('voice')}
      />
      <FailureBanners session={session} />
      <StepTransition key={step.id}>
        <StepContent {...props} onOpenPronunciation={() => setSheetName('pronunciation')} />
      </StepTransition>
      <PlayerControls {...props} onNext={() => runGuarded(requestNextStep)} />

      {sheetName === 'steps' && <StepListSheet {...props} onClose={closeSheet} />}
      {sheetName === 'pronunciation' && (
        <PronunciationSheet
          passages={listPassages(state)}
          entity={state.rite}
          onClose={closeSheet}
        />
      )}
      <VoiceSheet isOpen={sheetName === 'voice'} onClose={closeSheet}>
        <PaceControl />
      </VoiceSheet>
      <ConfirmationSheet
        isOpen={sheetName === 'skipAhutis'}
        title={t('skipAhutis.title', { count: remainingCount })}
        message={t('skipAhutis.message', {
          offered: getAhutiCount(state),
          target: step.ahutiTarget,
        })}
        cancelLabel={t('skipAhutis.cancel')}
        confirmLabel={t('skipAhutis.confirm')}
        onCancel={closeSheet}
        onConfirm={() => runGuarded(completeStep)}
      />
      <ConfirmationSheet
        {...leaveConfirmation}
        title={t(`leave.title.${riteKind}`)}
        message={t(`leave.message.${riteKind}`)}
        cancelLabel={t('leave.cancel')}
        confirmLabel={t('leave.confirm')}
      />
    </Screen>
  );
}
