import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVoiceLanguage } from '@/audio';
import type { TextChapter, TextOutline } from '@/catalog';
import { AppText, Divider, SegmentedControl, ToggleSwitch } from '@/components';
import { LANGUAGE_OPTIONS } from '@/locales/i18n';
import { useLanguage } from '@/locales/use-language';
import { isProse } from '@/scripture';
import { useSetting, useUpdateSettings } from '@/store/use-settings';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { VoiceNote } from '../voice-note';
import { findChosenTranslation, listTranslationChoices } from './translation-choices';

const RATE_OPTIONS = [0.75, 1, 1.25, 1.5].map((rate) => ({ value: rate, label: `${rate}×` }));

type SwitchKey = 'isTransliterationShown' | 'isMeaningShown' | 'isWordByWordShown';

/** `children` are shown while the switch is on. */
function SettingSwitch({
  label,
  settingKey,
  children,
}: PropsWithChildren<{ label: string; settingKey: SwitchKey }>) {
  const isOn = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <>
      <ToggleSwitch
        label={label}
        isOn={isOn}
        onChange={(value) => updateSettings({ [settingKey]: value })}
      />
      {isOn && children}
      <Divider />
    </>
  );
}

function ChoiceRow<Value extends string | number>(
  props: Parameters<typeof SegmentedControl<Value>>[0],
) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.choice, !isLargeText && styles.inlineChoice]}>
      <AppText aria-hidden variant="label" color="textSecondary" style={styles.choiceLabel}>
        {props.label}
      </AppText>
      <SegmentedControl {...props} style={!isLargeText && styles.inlineControl} />
    </View>
  );
}

/** The switches, and the choices that apply to this text. Prose has none. */
export function DisplayOptions({
  outline,
  chapter,
}: {
  outline: TextOutline;
  chapter: TextChapter;
}) {
  const { t } = useTranslation(['library', 'scripture']);
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  const transliterationStyle = useSetting('transliterationStyle');
  const translation = findChosenTranslation(outline, useSetting('translationId'));
  if (chapter.verses.every(isProse)) return null;

  return (
    <View>
      <SettingSwitch label={t('options.transliteration')} settingKey="isTransliterationShown">
        {chapter.verses.some((verse) => verse.language === 'sa') && (
          <ChoiceRow
            label={t('options.spelling')}
            options={(['easy', 'iast'] as const).map((value) => ({
              value,
              label: t(`options.spellings.${value}`),
            }))}
            selectedValue={transliterationStyle}
            onSelect={(value) => updateSettings({ transliterationStyle: value })}
          />
        )}
      </SettingSwitch>
      <SettingSwitch label={t('scripture:meaning')} settingKey="isMeaningShown">
        {translation && (
          <ChoiceRow
            label={t('options.translation')}
            options={listTranslationChoices(outline).map(({ id, name }) => ({
              value: id,
              label: name[language],
            }))}
            selectedValue={translation.id}
            onSelect={(translationId) => updateSettings({ translationId })}
          />
        )}
      </SettingSwitch>
      <SettingSwitch label={t('scripture:wordByWord')} settingKey="isWordByWordShown" />
    </View>
  );
}

export function RecitationOptions({ chapter }: { chapter: TextChapter }) {
  const { t } = useTranslation(['library', 'audio']);
  const updateSettings = useUpdateSettings();
  const rate = useSetting('recitationRate');
  const voiceLanguage = useVoiceLanguage();
  return (
    <View>
      {chapter.verses.some(isProse) && (
        <ChoiceRow
          label={t('audio:voiceSheet.language')}
          options={LANGUAGE_OPTIONS}
          selectedValue={voiceLanguage}
          onSelect={(value) => updateSettings({ voiceLanguage: value })}
        />
      )}
      <ChoiceRow
        label={t('options.speed')}
        options={RATE_OPTIONS}
        selectedValue={rate}
        onSelect={(recitationRate) => updateSettings({ recitationRate })}
      />
      <VoiceNote audioFiles={chapter.audioFiles} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs, marginBottom: spacing.sm },
  inlineChoice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  choiceLabel: { flexShrink: 1 },
  inlineControl: { width: 236 },
});
