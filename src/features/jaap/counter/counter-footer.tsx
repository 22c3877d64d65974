import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components';

import { CounterControls } from './counter-controls';
import { GoalPanel } from './goal-panel';
import { selectTotalCount, type JaapCounter } from './jaap-counter';

interface CounterFooterProps {
  counter: JaapCounter;
  isChanting: boolean;
  onChantPress(): void;
}

/**
 * The controls or, exactly at the goal, the goal panel. Before and past the goal, Finish asks
 * first, so that an accidental press does not end the session.
 */
export function CounterFooter({ counter, isChanting, onChantPress }: CounterFooterProps) {
  const { t } = useTranslation('jaap');
  const goal = useStore(counter.store, (state) => state.session.goal);
  const isAtGoal = useStore(counter.store, (state) => selectTotalCount(state) === goal);
  const isPastGoal = useStore(counter.store, (state) => selectTotalCount(state) > goal);
  const confirmationKey = isPastGoal ? 'lateFinish' : 'earlyFinish';
  const [isPanelDismissed, setIsPanelDismissed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isPanelDismissed && !isAtGoal) setIsPanelDismissed(false);

  function finishSession() {
    setIsConfirming(false);
    void counter.finishSession();
  }

  function handleFinishPress() {
    if (selectTotalCount(counter.store.getState()) > 0 && !isAtGoal) setIsConfirming(true);
    else finishSession();
  }

  return (
    <>
      {isAtGoal && !isPanelDismissed ? (
        <GoalPanel
          goal={goal}
          onDismiss={() => setIsPanelDismissed(true)}
          onFinish={finishSession}
        />
      ) : (
        <CounterControls
          counter={counter}
          isChanting={isChanting}
          onChantPress={onChantPress}
          onFinishPress={handleFinishPress}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t(`${confirmationKey}.title`, { goal })}
        message={t(`${confirmationKey}.message`, { goal })}
        cancelLabel={t('keepCounting')}
        confirmLabel={t(`${confirmationKey}.confirm`)}
        onCancel={() => setIsConfirming(false)}
        onConfirm={finishSession}
      />
    </>
  );
}
