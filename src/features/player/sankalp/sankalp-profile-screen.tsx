import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import {
  ActionBar,
  ActionButton,
  AppText,
  Artwork,
  ConfirmationSheet,
  navigateBack,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SegmentedControl,
  showToast,
  TextField,
  useLeaveConfirmation,
  VerseCard,
} from '@/components';
import { useLanguage } from '@/locales/use-language';
import { useServices } from '@/services/services-context';
import { MAX_NAME_LENGTH } from '@/store/settings';
import { useSetting } from '@/store/use-settings';
import { spacing } from '@/styles/theme';

import { composeSpeakerLines, type SankalpProfile } from './compose-sankalp';
import { GotraField } from './gotra-field';
import { PhraseText, SCRIPT_TEXT_PROPS } from './phrase-text';
import { useSankalpProfile } from './use-sankalp';

const WORDINGS = ['feminine', 'masculine', 'neutral'] as const;

function ProfilePreview({ profile }: { profile: SankalpProfile }) {
  const { t } = useTranslation('sankalp');
  const language = useLanguage();
  const transliterationStyle = useSetting('transliterationStyle');
  const speaker = { ...profile, namePrompt: t('namePrompt') };
  return (
    <VerseCard style={styles.preview}>
      <View style={styles.previewHeading}>
        <Artwork artId="water" size={64} />
        <AppText variant="label" color="textGold">
          {t('profile.preview')}
        </AppText>
      </View>
      {composeSpeakerLines(speaker, '', 'devanagari').map((line, lineIndex) => (
        <PhraseText key={lineIndex} phrase={line} {...SCRIPT_TEXT_PROPS.devanagari} />
      ))}
      {language === 'en' &&
        composeSpeakerLines(speaker, '', transliterationStyle).map((line, lineIndex) => (
          <PhraseText
            key={lineIndex}
            phrase={line}
            variant="transliteration"
            color="textSecondary"
          />
        ))}
    </VerseCard>
  );
}

export function SankalpProfileScreen() {
  const { t } = useTranslation(['sankalp', 'common']);
  const { settingsStore } = useServices();
  const savedProfile = useSankalpProfile();
  const [draft, setDraft] = useState(savedProfile);
  const profile = { ...draft, userName: draft.userName.trim(), gotra: draft.gotra.trim() };
  const leaveConfirmation = useLeaveConfirmation(!shallow(profile, savedProfile));
  const updateDraft = (changes: Partial<SankalpProfile>) => setDraft({ ...draft, ...changes });

  const { mutate: saveProfile, isPending } = useMutation({
    mutationFn: () => settingsStore.getState().updateSettings(profile),
    onMutate: () => Keyboard.dismiss(),
    onSuccess: navigateBack,
    onError: () => showToast({ message: t('common:saveFailed') }),
  });

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <AppText color="textSecondary">{t('profile.privacy')}</AppText>
          <TextField
            label={t('profile.name')}
            value={draft.userName}
            onChangeText={(userName) => updateDraft({ userName })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <GotraField gotra={draft.gotra} onChange={(gotra) => updateDraft({ gotra })} />
          <View style={styles.field}>
            <AppText aria-hidden variant="label">
              {t('profile.wording')}
            </AppText>
            <SegmentedControl
              label={t('profile.wording')}
              options={WORDINGS.map((value) => ({ value, label: t(`profile.wordings.${value}`) }))}
              selectedValue={draft.grammaticalGender ?? 'neutral'}
              onSelect={(wording) =>
                updateDraft({ grammaticalGender: wording === 'neutral' ? null : wording })
              }
            />
          </View>
          <ProfilePreview profile={profile} />
        </ScreenScrollView>
        <ActionBar>
          <ActionButton
            label={t('common:save')}
            isBusy={isPending}
            onPress={() => saveProfile()}
            style={styles.saveButton}
          />
        </ActionBar>
      </KeyboardAvoidingView>
      <ConfirmationSheet
        {...leaveConfirmation}
        title={t('profile.discard.title')}
        message={t('profile.discard.message')}
        cancelLabel={t('profile.discard.cancel')}
        confirmLabel={t('profile.discard.confirm')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  field: { gap: spacing.xs },
  preview: { gap: 0, paddingVertical: spacing.lg },
  previewHeading: { alignItems: 'center' },
  saveButton: { flex: 1 },
});
