import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  IconButton,
  OptionsSheet,
  RadioRow,
  RowGroup,
  SegmentedControl,
  StatusBanner,
} from '@/components';
import { LANGUAGE_OPTIONS } from '@/locales/i18n';
import { settingsSchema } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

import { isRunning } from './playback-state';
import type { VoiceSetting } from './playback-types';
import { usePlayback, usePlaybackStatus, useVoiceLanguage } from './use-playback';

export function VoiceLanguageControl() {
  const { t } = useTranslation('audio');
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('voiceSheet.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={useVoiceLanguage()}
      onSelect={(voiceLanguage) => updateSettings({ voiceLanguage })}
    />
  );
}

function SampleButton({ voice }: { voice: VoiceSetting }) {
  const { t } = useTranslation('audio');
  const playback = usePlayback();
  const language = useVoiceLanguage();
  const requestId = `voice-sample/${voice}/${language}`;
  const canStop = isRunning(usePlaybackStatus(requestId));
  const voiceName = t(`voices.${voice}.name`);

  useEffect(() => () => playback.stop(requestId), [playback, requestId]);

  function toggleSample() {
    if (canStop) return playback.stop(requestId);
    playback.play({ id: requestId, voice, cues: [{ type: 'prompt', name: 'sample', language }] });
  }

  return (
    <IconButton
      icon={canStop ? 'stop' : 'volume-high'}
      label={t(canStop ? 'voiceSheet.stopSample' : 'voiceSheet.playSample', { voiceName })}
      color="textAccent"
      hasSurface
      onPress={toggleSample}
    />
  );
}

function VoiceRow({ voice, isMissing }: { voice: VoiceSetting; isMissing: boolean }) {
  const { t } = useTranslation('audio');
  const updateSettings = useUpdateSettings();
  const isSelected = useSetting('voice') === voice;
  return (
    <RadioRow
      title={t(`voices.${voice}.name`)}
      detail={isMissing ? t('voiceSheet.noPhoneVoice') : t(`voices.${voice}.detail`)}
      isSelected={isSelected}
      trailing={<SampleButton voice={voice} />}
      onSelect={() => updateSettings({ voice })}
    />
  );
}

function VoiceOptions() {
  const { t } = useTranslation('audio');
  const playback = usePlayback();
  const language = useVoiceLanguage();
  const { data: hasPhoneVoice } = useQuery({
    queryKey: ['hasPhoneVoice', language],
    queryFn: () => playback.hasPhoneVoice(language),
  });
  return (
    <RowGroup role="radiogroup" aria-label={t('voiceSheet.title')}>
      {settingsSchema.entries.voice.options.map((voice) => (
        <VoiceRow
          key={voice}
          voice={voice}
          isMissing={voice === 'phone' && hasPhoneVoice === false}
        />
      ))}
    </RowGroup>
  );
}

interface VoiceSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Further options, shown under the voices. */
  children?: ReactNode;
}

/** A sample replaces the current request, whose status then becomes idle. */
export function VoiceSheet({ isOpen, onClose, children }: VoiceSheetProps) {
  const { t } = useTranslation('audio');
  return (
    <OptionsSheet isOpen={isOpen} onClose={onClose} title={t('voiceSheet.title')}>
      <AppText variant="label" color="textSecondary">
        {t('voiceSheet.language')}
      </AppText>
      <VoiceLanguageControl />
      <VoiceOptions />
      {children}
      <StatusBanner
        tone="info"
        icon="information-circle-outline"
        title={t('voiceSheet.noticeTitle')}
        detail={t('voiceSheet.noticeDetail')}
      />
    </OptionsSheet>
  );
}
