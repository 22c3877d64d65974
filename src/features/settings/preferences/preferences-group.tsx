import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VoiceSheet } from '@/audio';
import { RowGroup, SegmentedControl } from '@/components';
import { LANGUAGE_OPTIONS } from '@/locales/i18n';
import { settingsSchema } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

import { ControlRow, LinkRow } from '../setting-rows';
import { ChoiceRow } from './choice-row';
import { TextSizeRow } from './text-size-row';

function VoiceRow() {
  const { t } = useTranslation(['settings', 'audio']);
  const voice = useSetting('voice');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="volume-high"
        title={t('voice')}
        value={t(`audio:voices.${voice}.name`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <VoiceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

export function PreferencesGroup() {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  const language = useSetting('language');
  const location = useSetting('location');
  const theme = useSetting('theme');
  const monthSystem = useSetting('monthSystem');

  return (
    <RowGroup>
      <ControlRow icon="language" title={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          selectedValue={language}
          onSelect={(value) => updateSettings({ language: value })}
        />
      </ControlRow>
      <LinkRow
        icon="location"
        title={t('location')}
        value={location?.cityName[language] ?? t('noLocation')}
        onPress={() => router.navigate('/location')}
      />
      <ChoiceRow
        icon="moon"
        title={t('theme.title')}
        options={settingsSchema.entries.theme.options.map((value) => ({
          value,
          ...t(`theme.${value}`, { returnObjects: true }),
        }))}
        selectedValue={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
      <TextSizeRow />
      <VoiceRow />
      <ChoiceRow
        icon="calendar-number"
        title={t('monthSystem.title')}
        options={settingsSchema.entries.monthSystem.options.map((value) => ({
          value,
          ...t(`monthSystem.${value}`, { returnObjects: true }),
        }))}
        selectedValue={monthSystem}
        onSelect={(value) => updateSettings({ monthSystem: value })}
      />
    </RowGroup>
  );
}
