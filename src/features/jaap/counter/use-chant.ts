import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isRunning, usePlaybackState } from '@/audio';
import type { Mantra } from '@/catalog';
import { showToast } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { useServices } from '@/services/services-context';

import type { JaapCounter } from './jaap-counter';

const REQUEST_ID = 'jaap-chant';
const CLIP_CUE_INDEX = 0;
const REPETITION_GAP_MS = 500;

/** Loops the mantra's clip while the screen has focus, and pauses it along with the counter. */
export function useChant(counter: JaapCounter, mantra: Mantra, isLocked: boolean) {
  const { t } = useTranslation(['jaap', 'audio', 'common']);
  const language = useLanguage();
  const { playback, settingsStore } = useServices();
  const isChanting = usePlaybackState(REQUEST_ID, (state) => isRunning(state.status));
  const hasFailed = usePlaybackState(REQUEST_ID, (state) => state.status === 'failed');

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = counter.store.subscribe(({ isPaused }, previousState) => {
        if (isPaused === previousState.isPaused) return;
        if (isPaused) playback.pause(REQUEST_ID);
        else playback.resume(REQUEST_ID);
      });
      return () => {
        unsubscribe();
        playback.stop(REQUEST_ID);
      };
    }, [counter, playback]),
  );

  // A toast would take taps from the locked screen, so it waits for the unlock.
  useEffect(() => {
    if (!hasFailed || isLocked) return;
    const action = { label: t('common:retry'), onPress: () => playback.retry(REQUEST_ID) };
    showToast({ message: t('audio:playbackFailed'), action });
  }, [hasFailed, isLocked, playback, t]);

  function toggleChant() {
    if (isChanting) return playback.stop(REQUEST_ID);
    if (!mantra.audioUrl) return showToast({ message: t('audioUnavailable') });
    playback.play({
      id: REQUEST_ID,
      cues: [
        { type: 'clip', path: mantra.audioUrl },
        { type: 'silence', durationMs: REPETITION_GAP_MS },
      ],
      isLooping: true,
      lockScreen: { title: mantra.title[language], subtitle: t('common:tabs.jaap') },
      onCueEnd(cueIndex) {
        const { isChantCounted } = settingsStore.getState().settings;
        if (cueIndex === CLIP_CUE_INDEX && isChantCounted) counter.addCount();
      },
    });
  }

  return { isChanting, toggleChant };
}
