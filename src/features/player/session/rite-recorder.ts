import { createStore } from 'zustand';

import { completePooja } from '@/database/pooja-completion-repository';
import { deletePoojaProgress, savePoojaProgress } from '@/database/pooja-progress-repository';

import { countCompletedSteps, getStep, sumAhutiCounts } from '../rules/player-state';
import { advanceTiming, countMinutes, resumeTiming, type RiteTiming } from '../rules/rite-timing';
import type { SessionContext } from './session-context';

export type SaveStatus = 'saving' | 'saved' | 'failed';

/** Times the rite and writes its records. No caller waits for a write. */
export function createRiteRecorder(
  { services, sessionId, getState }: SessionContext,
  savedTiming: RiteTiming | null,
) {
  const { database, queryClient } = services;
  const { clock } = services.platform;
  const saveStatusStore = createStore<SaveStatus>(() => 'saving');
  let timing = resumeTiming(savedTiming, clock.getNowMs(), clock.getTimeZone());
  let latestWrite: Promise<void> | undefined;

  /** Each write holds the whole record, so only the outcome of the latest one matters. */
  async function trackWrite(write: Promise<void>) {
    latestWrite = write;
    const status = await write.then(
      (): SaveStatus => 'saved',
      (): SaveStatus => 'failed',
    );
    if (write !== latestWrite) return;
    saveStatusStore.setState(status);
    await queryClient.invalidateQueries({ queryKey: ['practice'] });
  }

  function saveProgress() {
    const state = getState();
    const { rite, completedStepIds, ahutiCounts } = state;
    const write = savePoojaProgress(database, {
      poojaId: rite.id,
      stepId: getStep(state).id,
      completedStepIds,
      ahutiCounts,
      mainAhutiTarget: rite.mainAhutiTarget,
      isExperienced: rite.isExperienced,
      ...timing,
    });
    void trackWrite(write);
  }

  function saveCompletion() {
    const state = getState();
    saveStatusStore.setState('saving');
    const write = completePooja(database, {
      id: sessionId,
      poojaId: state.rite.id,
      stepsCompleted: countCompletedSteps(state),
      ahutiCount: sumAhutiCounts(state),
      completedAt: timing.updatedAt,
      ...timing,
    });
    void trackWrite(write);
  }

  function saveRecord() {
    if (getState().isFinished) saveCompletion();
    else saveProgress();
  }

  function recordActivity() {
    timing = advanceTiming(timing, clock.getNowMs(), clock.getTimeZone());
  }

  return {
    saveStatusStore,
    recordActivity,
    saveRecord,
    getMinuteCount: () => countMinutes(timing),

    retrySave() {
      if (saveStatusStore.getState() === 'failed') saveRecord();
    },

    /** A rite that is left before anything was done leaves nothing to resume. */
    closeRecord() {
      const state = getState();
      if (state.isFinished) return;
      recordActivity();
      const hasBegun = state.stepIndex > 0 || countCompletedSteps(state) > 0;
      if (hasBegun) saveProgress();
      else void trackWrite(deletePoojaProgress(database, state.rite.id));
    },
  };
}
