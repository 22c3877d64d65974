import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  navigateBack,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  TextField,
} from '@/components';
import { useStreak } from '@/practice/use-streak';
import { useServices } from '@/services/services-context';

import { ExportButton } from '../backup/export-button';
import { IconBadge } from '../icon-badge';
import { CONFIRMATION_WORDS, isConfirmationWord } from './confirmation-word';
import { eraseUserData } from './erase-user-data';

export function ClearDataScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'clearData' });
  const { platform, resetApp } = useServices();
  const dayCount = useStreak().data?.currentDayCount ?? 0;
  const [typedText, setTypedText] = useState('');
  const words = { englishWord: CONFIRMATION_WORDS.en, hindiWord: CONFIRMATION_WORDS.hi };

  return (
    <Screen>
      <ScreenHeader />
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <ScreenScrollView>
          <IconBadge icon="trash-outline" size={56} isDestructive />
          <View>
            <AppText role="heading" variant="title">
              {t('question')}
            </AppText>
            <AppText color="textSecondary">
              {dayCount > 0 ? t('messageWithStreak', { dayCount }) : t('message')}
            </AppText>
          </View>
          <TextField
            label={t('prompt', words)}
            hint={t('hint', words)}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            value={typedText}
            onChangeText={setTypedText}
          />
          <ActionButton
            variant="destructive"
            label={t('title')}
            disabled={!isConfirmationWord(typedText)}
            onPress={() => resetApp(() => eraseUserData(platform))}
          />
          <ActionButton variant="outline" label={t('cancel')} onPress={navigateBack} />
          <ExportButton variant="text" label={t('exportFirst')} />
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
