import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Artwork } from '@/components';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

const DISC_SIZE = 56;
const STAGES = [
  { id: 'sankalp', artId: 'water' },
  { id: 'ahuti', artId: 'havan-kund' },
  { id: 'purnaAhuti', artId: 'kalash' },
  { id: 'shantiPath', artId: 'namaste' },
] as const;

export function HavanStages() {
  const { t } = useTranslation('poojas', { keyPrefix: 'havan.stages' });
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.stages}>
      {!isLargeText && <View style={styles.connector} />}
      {STAGES.map(({ id, artId }) => (
        <View key={id} style={[styles.stage, { width: isLargeText ? '50%' : '25%' }]}>
          <View style={styles.disc}>
            <Artwork artId={artId} size={42} />
          </View>
          <AppText variant="bodySmall" align="center">
            {t(id)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stages: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginTop: spacing.sm },
  // Runs from the centre of the first column to the centre of the last.
  connector: {
    position: 'absolute',
    top: DISC_SIZE / 2,
    left: '12.5%',
    width: '75%',
    height: 1,
    backgroundColor: colors.hairline,
  },
  stage: { alignItems: 'center', gap: spacing.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
