import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Card, ContentRow, Icon } from '@/components';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

export function SetLocationCard() {
  const { t } = useTranslation(['today', 'panchang']);
  const styles = useStyles();
  return (
    <Card isRaised style={styles.card}>
      <ContentRow
        title={t('noLocation.title')}
        detail={t('noLocation.detail')}
        leading={
          <View style={styles.iconDisc}>
            <Icon name="location" size={24} color="textAccent" />
          </View>
        }
      />
      <ActionButton
        label={t('panchang:setLocation')}
        onPress={() => router.navigate('/location')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 2, paddingTop: 6 },
  iconDisc: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceAccent,
  },
}));
