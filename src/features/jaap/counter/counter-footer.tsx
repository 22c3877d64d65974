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

/** The controls or, exactly at the goal, the goal panel. Finishing before the goal asks first. */
export function CounterFooter({ counter, isChanting, onChantPress }: CounterFooterProps) {
  const { t } = useTranslation('jaap');
  const goal = useStore(counter.store, (state) => state.session.goal);
  const isAtGoal = useStore(counter.store, (state) => selectTotalCount(state) === goal);
  const [isPanelDismissed, setIsPanelDismissed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isPanelDismissed && !isAtGoal) setIsPanelDismissed(false);

  function finishSession() {
    setIsConfirming(false);
    void counter.finishSession();
  }

  function handleFinishPress() {
    const totalCount = selectTotalCount(counter.store.getState());
    if (totalCount > 0 && totalCount < goal) setIsConfirming(true);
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
        title={t('earlyFinish.title', { goal })}
        message={t('earlyFinish.message')}
        cancelLabel={t('keepCounting')}
        confirmLabel={t('earlyFinish.confirm')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={finishSession}
      />
    </>
  );
}
