import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { LocalizedText } from '@/catalog';
import {
  ActionButton,
  AppPressable,
  AppText,
  FilterChip,
  Icon,
  OptionsSheet,
  TextField,
} from '@/components';
import { useLanguage } from '@/locales/use-language';
import { MAX_NAME_LENGTH } from '@/store/settings';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { COMMON_GOTRAS, findCommonGotra } from './gotras';

/** Offers the common gotras, and a text field for any other. */
export function GotraField({ gotra, onChange }: { gotra: string; onChange(gotra: string): void }) {
  const { t } = useTranslation('sankalp');
  const styles = useStyles();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isTyped, setIsTyped] = useState(findCommonGotra(gotra) === undefined);
  const selectedGotra = isTyped ? undefined : findCommonGotra(gotra);
  const formatGotra = ({ en, hi }: LocalizedText) => (language === 'hi' ? hi : `${en} · ${hi}`);
  const selectionLabel = selectedGotra ? formatGotra(selectedGotra) : t('profile.otherGotra');

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectGotra(commonGotra: LocalizedText | undefined) {
    if (commonGotra !== selectedGotra) onChange(commonGotra?.[language] ?? '');
    setIsTyped(commonGotra === undefined);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {t('profile.gotra')}
      </AppText>
      <AppPressable
        aria-label={`${t('profile.gotra')}: ${selectionLabel}`}
        aria-expanded={isSheetOpen}
        onPress={openSheet}
        style={styles.selector}
      >
        <AppText variant="bodyLarge" style={styles.selection}>
          {selectionLabel}
        </AppText>
        <Icon name="chevron-down" />
      </AppPressable>
      {isTyped && (
        <View style={styles.typedGotra}>
          <TextField
            label={t('profile.typedGotra')}
            value={gotra}
            onChangeText={onChange}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
      )}
      <AppText variant="bodySmall" color="textSecondary">
        {t('profile.gotraHint')}
      </AppText>

      <OptionsSheet
        isOpen={isSheetOpen}
        title={t('profile.chooseGotra')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View
          role="radiogroup"
          collapsable={false}
          aria-label={t('profile.gotra')}
          style={styles.chips}
        >
          {COMMON_GOTRAS.map((commonGotra) => (
            <FilterChip
              key={commonGotra.en}
              role="radio"
              aria-checked={commonGotra === selectedGotra}
              label={commonGotra[language]}
              isSelected={commonGotra === selectedGotra}
              onPress={() => selectGotra(commonGotra)}
            />
          ))}
        </View>
        <ActionButton
          variant="outline"
          icon="create-outline"
          label={t('profile.typeGotra')}
          onPress={() => selectGotra(undefined)}
        />
      </OptionsSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  selector: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selection: { flex: 1 },
  typedGotra: { marginTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
