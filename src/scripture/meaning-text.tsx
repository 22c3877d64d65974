import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { chooseMeaningText, type Meaning } from './translations';

interface MeaningTextProps extends Omit<AppTextProps, 'children'> {
  meaning: Meaning;
}

/** Shows `meaning` in the app's language, or else in the other one under a small label. */
export function MeaningText({ meaning, ...textProps }: MeaningTextProps) {
  const { t } = useTranslation('scripture');
  const styles = useStyles();
  const preferredLanguage = useLanguage();
  const { text, language } = chooseMeaningText(meaning, preferredLanguage);
  return (
    <View>
      {language !== preferredLanguage && (
        <View style={[styles.label, textProps.align === 'center' && styles.centeredLabel]}>
          <AppText variant="caption" color="textAccent">
            {t(`onlyIn.${language}`)}
          </AppText>
        </View>
      )}
      <AppText accessibilityLanguage={language} {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    alignSelf: 'flex-start',
    marginBottom: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceAccent,
  },
  centeredLabel: { alignSelf: 'center' },
}));
