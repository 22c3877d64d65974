import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components';
import { spacing } from '@/styles/theme';

/** A line of small print that qualifies the times above it. */
export function TimingNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
