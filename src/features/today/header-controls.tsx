import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppPressable, AppText, Icon, IconButton } from '@/components';
import { LANGUAGE_NAMES } from '@/locales/i18n';
import { useLanguage } from '@/locales/use-language';
import { useUpdateSettings } from '@/store/use-settings';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

export const TITLE_ROW_HEIGHT = 60;

function SearchLink() {
  const { t } = useTranslation('today');
  const styles = useStyles();
  return (
    <AppPressable onPress={() => router.navigate('/search')} style={styles.search}>
      <Icon name="search" color="textSecondary" />
      <AppText color="textSecondary" numberOfLines={1} maxScale={1.2} style={styles.flexibleText}>
        {t('searchPlaceholder')}
      </AppText>
    </AppPressable>
  );
}

function SettingsLink() {
  const { t } = useTranslation('today');
  return (
    <IconButton
      icon="settings-outline"
      label={t('settings')}
      hasSurface
      onPress={() => router.navigate('/settings')}
    />
  );
}

function LanguageSwitch() {
  const { t } = useTranslation('today');
  const updateSettings = useUpdateSettings();
  const otherLanguage = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <ActionButton
      variant="surface"
      isCompact
      icon="language"
      label={LANGUAGE_NAMES[otherLanguage]}
      aria-label={t('switchLanguage')}
      onPress={() => updateSettings({ language: otherLanguage })}
    />
  );
}

/** While PinnedControls covers these, screen readers skip them. */
export function HeaderControls({ isCovered }: { isCovered: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden={isCovered}>
      <View style={[styles.row, styles.titleRow]}>
        <AppText
          role="heading"
          variant="title"
          maxScale={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.flexibleText}
        >
          {t('appName')}
        </AppText>
        <LanguageSwitch />
        <SettingsLink />
      </View>
      <View style={styles.row}>
        <SearchLink />
      </View>
    </View>
  );
}

export function PinnedControls() {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 6;
  return (
    <View style={[styles.row, styles.pinnedBar, { paddingTop }]}>
      <SearchLink />
      <SettingsLink />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleRow: { minHeight: TITLE_ROW_HEIGHT, paddingVertical: spacing.xs },
  flexibleText: { flex: 1 },
  search: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pinnedBar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
