import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, Artwork, Icon } from '@/components';
import { getGotraName } from '@/features/player';
import { useLanguage } from '@/locales/use-language';
import { useSetting } from '@/store/use-settings';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText, useTheme } from '@/styles/theme-context';

export function ProfileCard() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const styles = useStyles();
  const { colors, gradients, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const userName = useSetting('userName');
  const gotra = useSetting('gotra');

  return (
    <AppPressable
      accessibilityHint={t('title')}
      onPress={() => router.navigate('/sankalp-profile')}
    >
      <LinearGradient
        colors={isDark ? gradients.maroon : [colors.surfaceAccent, gradients.skyMorning[1]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.card}
      >
        {!isLargeText && (
          <View style={styles.disc}>
            <Artwork artId="namaste" size={42} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {userName || t('title')}
          </AppText>
          <AppText variant="bodySmall" numberOfLines={3}>
            {userName || gotra
              ? t('detail', { gotra: getGotraName(gotra)[language] })
              : t('emptyDetail')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} />
      </LinearGradient>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  disc: { padding: 3, borderRadius: radii.full, backgroundColor: colors.surface },
  text: { flex: 1 },
}));
