import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findAudioFile,
  isRunning,
  usePlayback,
  usePlaybackState,
  usePlaybackStatus,
  type Cue,
} from '@/audio';
import type { AudioFile, LocalizedText } from '@/catalog';
import { ActionButton, LiveText, OptionsSheet, ToggleSwitch } from '@/components';
import { spacing } from '@/styles/theme';

import { MantraCard } from './mantra-card';
import type { Passage } from './passage';
import { buildRepeatCues, isUserTurn } from './repeat-cues';

const SLOW_RATE = 0.75;
const MODES = [
  { mode: 'listen', icon: 'volume-high' },
  { mode: 'repeat', icon: 'repeat' },
] as const;

type PracticeMode = (typeof MODES)[number]['mode'];

function PracticeControls({ passage, audioFile }: { passage: Passage; audioFile: AudioFile }) {
  const { t } = useTranslation(['scripture', 'audio']);
  const playback = usePlayback();
  const requestId = `pronunciation${audioFile.path}`;
  const status = usePlaybackStatus(requestId);
  const isRepeating = usePlaybackState(requestId, ({ cue }) => isUserTurn(cue));
  const [rate, setRate] = useState(SLOW_RATE);
  const [lastMode, setLastMode] = useState<PracticeMode>('listen');
  const runningMode = isRunning(status) ? lastMode : null;

  useEffect(() => () => playback.stop(requestId), [playback, requestId]);

  function startPractice(mode: PracticeMode, newRate = rate) {
    const cues: Cue[] =
      mode === 'repeat'
        ? buildRepeatCues(audioFile, passage.lineOffsetsMs, { rate: newRate })
        : [{ type: 'clip', path: audioFile.path, rate: newRate }];
    setLastMode(mode);
    playback.play({ id: requestId, cues });
  }

  function changeRate(newRate: number) {
    setRate(newRate);
    if (runningMode) startPractice(runningMode, newRate);
  }

  const hintKey = isRepeating ? 'pronunciation.yourTurn' : 'pronunciation.hint';
  const hintColor = isRepeating ? 'textAccent' : 'textSecondary';
  return (
    <View>
      <View style={styles.buttons}>
        {MODES.map(({ mode, icon }) => (
          <ActionButton
            key={mode}
            variant={mode === runningMode ? 'primary' : 'tonal'}
            icon={mode === runningMode ? 'stop' : icon}
            label={t(mode === runningMode ? 'pronunciation.stop' : `pronunciation.${mode}`)}
            onPress={() => (mode === runningMode ? playback.stop(requestId) : startPractice(mode))}
            style={styles.button}
          />
        ))}
      </View>
      <ToggleSwitch
        label={t('pronunciation.slow', { rate: SLOW_RATE })}
        isOn={rate === SLOW_RATE}
        onChange={(isSlow) => changeRate(isSlow ? SLOW_RATE : 1)}
      />
      <LiveText variant="label" color={status === 'failed' ? 'warning' : hintColor}>
        {t(status === 'failed' ? 'audio:playbackFailed' : hintKey)}
      </LiveText>
    </View>
  );
}

interface PronunciationSheetProps {
  passages: (Passage & { meaning: LocalizedText })[];
  /** The entity that lists the passages' clips. */
  entity: { audioFiles?: AudioFile[] };
  onClose(): void;
}

export function PronunciationSheet({ passages, entity, onClose }: PronunciationSheetProps) {
  const { t } = useTranslation('scripture');
  return (
    <OptionsSheet isOpen title={t('pronunciation.title')} onClose={onClose}>
      {passages.map((passage) => {
        const audioFile = findAudioFile(entity, passage.audioUrl);
        return (
          <View key={passage.original} style={styles.passage}>
            {audioFile && <PracticeControls passage={passage} audioFile={audioFile} />}
            <MantraCard mantra={passage} isSyllabified />
          </View>
        );
      })}
    </OptionsSheet>
  );
}

export function PronunciationButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('scripture');
  return (
    <ActionButton
      variant="text"
      isCompact
      icon="ear-outline"
      label={t('pronunciation.title')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  passage: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
