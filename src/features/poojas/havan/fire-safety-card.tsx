import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

const SAFETY_RULES = [
  { id: 'ventilation', icon: 'partly-sunny-outline', isProhibition: false },
  { id: 'base', icon: 'layers-outline', isProhibition: false },
  { id: 'clearance', icon: 'shirt-outline', isProhibition: false },
  { id: 'extinguisher', icon: 'shield-checkmark-outline', isProhibition: false },
  { id: 'supervision', icon: 'eye-outline', isProhibition: false },
  { id: 'water', icon: 'water', isProhibition: true },
  { id: 'smokeAlarm', icon: 'notifications', isProhibition: true },
] as const;

export function FireSafetyCard() {
  const { t } = useTranslation('poojas', { keyPrefix: 'havan.safety' });
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon name="flame" color="textAccent" />
        <AppText role="heading" variant="heading" style={styles.text}>
          {t('title')}
        </AppText>
      </View>
      {SAFETY_RULES.map(({ id, icon, isProhibition }) => (
        <View key={id} style={styles.row}>
          <Icon name={icon} color={isProhibition ? 'warning' : 'textGold'} />
          <AppText
            variant={isProhibition ? 'bodyStrong' : 'body'}
            color={isProhibition ? 'warning' : 'textPrimary'}
            style={styles.text}
          >
            {t(`rules.${id}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
