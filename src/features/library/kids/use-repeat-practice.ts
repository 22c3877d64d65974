import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findAudioFile, isRunning, usePlayback, usePlaybackStatus } from '@/audio';
import type { Text } from '@/catalog';
import { useLanguage } from '@/locales/use-language';
import { buildRepeatCues } from '@/scripture';
import { usePlatform } from '@/services/services-context';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

/** Runs "Say it with me" through every verse of `text`, with one request per verse. */
export function useRepeatPractice(text: Text, shouldAutoplay: boolean) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const playback = usePlayback();
  const { haptics } = usePlatform();
  const updateSettings = useUpdateSettings();
  const repeatCount = useSetting('lineRepeatCount');
  const requestId = `repeat-practice/${text.id}`;
  const status = usePlaybackStatus(requestId);
  const [verseIndex, setVerseIndex] = useState(0);
  const [isComplete, setIsComplete] = useState(false);
  const verses = text.chapters.flatMap((chapter) => chapter.verses);
  const hasAudio = verses.every(({ audioUrl }) => audioUrl !== undefined);

  function showVerse(index: number) {
    setVerseIndex(index);
    setIsComplete(false);
  }

  function completePractice() {
    setIsComplete(true);
    haptics.playPulse('success');
  }

  function playVerse(index: number, options = { repeatCount }) {
    const verse = verses[index];
    const audioFile = findAudioFile(text, verse?.audioUrl);
    if (!verse || !audioFile) return;
    showVerse(index);
    playback.play({
      id: requestId,
      cues: buildRepeatCues(audioFile, verse.lineOffsetsMs, options),
      lockScreen: { title: text.title[language], subtitle: t('kids.sayItWithMe') },
      onEnd: () => (index + 1 < verses.length ? playVerse(index + 1, options) : completePractice()),
    });
  }

  const startAutoplay = useEffectEvent(() => playVerse(0));
  useEffect(() => {
    if (shouldAutoplay && hasAudio) startAutoplay();
  }, [hasAudio, shouldAutoplay]);
  useFocusEffect(useCallback(() => () => playback.stop(requestId), [playback, requestId]));

  return {
    requestId,
    status,
    verses,
    verseIndex,
    repeatCount,
    hasAudio,
    isComplete,
    togglePlayback() {
      if (status === 'idle') playVerse(isComplete ? 0 : verseIndex);
      else if (isRunning(status)) playback.pause(requestId);
      else playback.resume(requestId);
    },
    selectVerse(index: number) {
      if (isRunning(status)) return playVerse(index);
      playback.stop(requestId);
      showVerse(index);
    },
    changeRepeatCount(lineRepeatCount: number) {
      if (lineRepeatCount === repeatCount) return;
      updateSettings({ lineRepeatCount });
      if (isRunning(status)) playVerse(verseIndex, { repeatCount: lineRepeatCount });
      else playback.stop(requestId);
    },
  };
}

export type RepeatPractice = ReturnType<typeof useRepeatPractice>;
