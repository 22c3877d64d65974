import { basename } from 'node:path';

import { findPoojaProgress } from '@/database/pooja-progress-repository';
import { getStep } from '@/features/player/rules/player-state';
import type { RiteOptions } from '@/features/player/rules/rite';
import { createPlayerSession } from '@/features/player/session/player-session';
import type { Settings } from '@/store/settings';

import { createFakePlatform, type FakePlatform } from './fakes/fake-platform';
import { finishAllSounds, finishSound, waitForSoundStart } from './playback';
import { startServices } from './start-services';

interface StartOptions extends Partial<RiteOptions> {
  platform?: FakePlatform;
  settings?: Partial<Settings>;
  /** The step to go to at once. */
  stepId?: string;
}

/** Starts a player session on the real services, without rendering. It resumes saved progress. */
export async function startPlayerSession(poojaId: string, options: StartOptions = {}) {
  const { platform = createFakePlatform(), settings = {}, stepId } = options;
  const { isExperienced = false, mainAhutiTarget = null } = options;
  const services = await startServices(platform);
  await services.settingsStore.getState().updateSettings(settings);
  const pooja = await services.catalog.loadPooja(poojaId);
  const readProgress = () => findPoojaProgress(services.database, poojaId);
  const session = createPlayerSession(services, {
    pooja,
    progress: await readProgress(),
    riteOptions: { isExperienced, mainAhutiTarget },
  });
  const { getState } = session.store;
  const getStepId = () => getStep(getState()).id;

  const stopSession = session.startGuidance();
  if (stepId !== undefined) {
    platform.audio.playedClips = [];
    const stepIndex = pooja.steps.findIndex(({ id }) => id === stepId);
    session.dispatchAction({ type: 'selectStep', stepIndex });
    expect(getStepId()).toBe(stepId);
  }
  await waitForSoundStart();

  return {
    ...services,
    pooja,
    session,
    getState,
    getStepId,
    readProgress,
    stopSession,
    readCompletions: () => services.database.getAll('SELECT * FROM pooja_completions'),
    pressNext: () =>
      session.dispatchAction({ type: 'completeStep', stepIndex: getState().stepIndex }),
    listClipNames: () => platform.audio.audibleInputs.map((uri) => basename(String(uri), '.mp3')),

    async finishSounds(soundCount: number) {
      for (let index = 0; index < soundCount; index += 1) await finishSound(platform);
    },

    /** Throws if playback stops before the step is over. */
    async finishStep() {
      const { stepIndex } = getState();
      while (getState().stepIndex === stepIndex) await finishSound(platform);
    },

    /** Calls `continueRite` whenever guidance stops, and returns the ids of those steps. */
    async finishRite(continueRite: () => void): Promise<string[]> {
      const stoppedStepIds: string[] = [];
      await finishAllSounds(platform);
      while (!getState().isFinished) {
        if (stoppedStepIds.includes(getStepId())) throw new Error(`Stuck at step ${getStepId()}`);
        stoppedStepIds.push(getStepId());
        continueRite();
        await finishAllSounds(platform);
      }
      return stoppedStepIds;
    },
  };
}
