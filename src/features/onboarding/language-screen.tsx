import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppPressable, AppText, Icon } from '@/components';
import { LANGUAGE_NAMES } from '@/locales/i18n';
import { usePlatform } from '@/services/services-context';
import type { Language } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { BrandPicture } from './brand-picture';
import { OnboardingPage } from './onboarding-page';

const LANGUAGES = ['hi', 'en'] as const;
const FIRST_LETTERS: Record<Language, string> = { hi: 'अ', en: 'A' };

interface LanguageOptionProps {
  language: Language;
  isSelected: boolean;
  onSelect(): void;
}

function LanguageOption({ language, isSelected, onSelect }: LanguageOptionProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role="radio"
      aria-label={LANGUAGE_NAMES[language]}
      aria-checked={isSelected}
      accessibilityLanguage={language}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText variant="display" color={isSelected ? 'textAccent' : 'textPrimary'}>
        {FIRST_LETTERS[language]}
      </AppText>
      <AppText variant="subtitle">{LANGUAGE_NAMES[language]}</AppText>
      <View style={styles.radio}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'borderStrong'}
        />
      </View>
    </AppPressable>
  );
}

export function LanguageScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const { haptics } = usePlatform();
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();

  function selectLanguage(language: Language) {
    haptics.playPulse('selection');
    updateSettings({ language });
  }

  function confirmLanguage() {
    // An accepted default is stored too, so that a restored backup does not replace it.
    updateSettings({ language: selectedLanguage });
    router.navigate('/onboarding/location');
  }

  return (
    <OnboardingPage
      step="language"
      Picture={BrandPicture}
      hasDarkPicture
      actions={<ActionButton label={t('common:continue')} onPress={confirmLanguage} />}
    >
      <View style={styles.prompt}>
        <AppText role="heading" variant="heading" align="center" accessibilityLanguage="hi">
          {t('language.prompt', { lng: 'hi' })}
        </AppText>
        <AppText color="textSecondary" align="center" accessibilityLanguage="en">
          {t('language.prompt', { lng: 'en' })}
        </AppText>
      </View>
      <View
        role="radiogroup"
        collapsable={false}
        aria-label={t('language.prompt')}
        style={styles.options}
      >
        {LANGUAGES.map((language) => (
          <LanguageOption
            key={language}
            language={language}
            isSelected={language === selectedLanguage}
            onSelect={() => selectLanguage(language)}
          />
        ))}
      </View>
      <AppText variant="bodySmall" color="textSecondary" align="center" maxScale={1.3}>
        {t('language.privacy')}
      </AppText>
    </OnboardingPage>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  prompt: { marginTop: spacing.lg },
  options: { flexDirection: 'row', gap: spacing.md, marginVertical: spacing.sm },
  option: {
    flex: 1,
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.surfaceAccent },
  radio: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
