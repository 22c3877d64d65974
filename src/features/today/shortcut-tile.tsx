import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Artwork } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import type { Shortcut } from './weekday-worship';

export function ShortcutTile({ shortcut: { type, artId, item, path } }: { shortcut: Shortcut }) {
  const { t } = useTranslation('today');
  const { colors, gradients } = useTheme();
  const language = useLanguage();
  const flexBasis = useIsLargeText() ? '40%' : '20%';
  const label = t(`shortcuts.${type}`);
  return (
    <AppPressable
      aria-label={`${label}: ${item.title[language]}`}
      onPress={() => router.navigate(path)}
      style={{ flexGrow: 1, flexBasis }}
    >
      <LinearGradient
        colors={gradients.primary}
        start={[0.3, 0]}
        end={[0.6, 0.8]}
        style={styles.tile}
      >
        <View style={[styles.disc, { backgroundColor: colors.onHero }]}>
          <Artwork artId={artId} size={46} />
        </View>
        <AppText variant="label" color="onGradient">
          {label}
        </AppText>
      </LinearGradient>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 90,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
  },
  disc: { padding: spacing.xs, borderRadius: radii.full },
});
