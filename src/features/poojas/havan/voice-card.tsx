import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VoiceLanguageControl } from '@/audio';
import { AppText, Card, Icon } from '@/components';
import { spacing } from '@/styles/theme';

/** Overlaps the bottom of the hero, which it must directly follow. */
export function VoiceCard() {
  const { t } = useTranslation('poojas');
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.label}>
        <Icon name="headset-outline" color="textAccent" />
        <AppText variant="bodyStrong">{t('havan.voice')}</AppText>
      </View>
      <View style={styles.control}>
        <VoiceLanguageControl />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -40,
    padding: spacing.sm,
  },
  label: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  control: { flexGrow: 1, minWidth: 172 },
});
