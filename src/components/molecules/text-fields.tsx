import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, FontScaleContext, useTheme } from '@/styles/theme-context';
import { TEXT_VARIANTS } from '@/styles/typography';

import { AppText } from '../atoms/app-text';
import { Icon } from '../atoms/icon';
import { IconButton } from '../atoms/icon-button';
import { useLiveRegion } from '../atoms/live-region';

const MAX_INPUT_SCALE = 1.6;

interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

function InputBox({
  label,
  leading,
  trailing,
  ...inputProps
}: InputProps & { leading?: ReactNode; trailing?: ReactNode }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const fontScale = Math.min(useContext(FontScaleContext), MAX_INPUT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_VARIANTS.bodyLarge;
  return (
    <View style={[styles.box, isFocused && styles.focusedBox]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        allowFontScaling={false}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { fontFamily, fontSize: fontSize * fontScale },
        ]}
      />
      {trailing}
    </View>
  );
}

/** A labelled input. Put it in a screen with a KeyboardAvoidingView, not in a sheet. */
export function TextField({
  hint,
  error,
  ...inputProps
}: InputProps & { hint?: string; error?: string }) {
  const styles = useStyles();
  const liveRegionProps = useLiveRegion(error);
  const footnote = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {inputProps.label}
      </AppText>
      <InputBox {...inputProps} />
      {footnote !== undefined && (
        <AppText
          {...liveRegionProps}
          variant="bodySmall"
          color={error ? 'warning' : 'textSecondary'}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** `label` is also the placeholder. */
export function SearchField(inputProps: InputProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      placeholder={inputProps.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      {...inputProps}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearText')}
            color="textSecondary"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.sm,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 140, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
