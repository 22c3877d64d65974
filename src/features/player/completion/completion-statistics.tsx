import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '@/components';
import { useStreak } from '@/practice/use-streak';
import { spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import type { PlayerProps } from '../components/player-props';
import { countCompletedSteps, sumAhutiCounts } from '../rules/player-state';

export function CompletionStatistics({ session, state }: PlayerProps) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const streak = useStreak().data;
  const statistics = [
    { name: 'steps', count: countCompletedSteps(state) },
    { name: 'ahutis', count: sumAhutiCounts(state) },
    { name: 'minutes', count: session.getMinuteCount() },
    // The streak is 0 only until the completion has been saved.
    { name: 'streak', count: streak?.currentDayCount || null },
  ] as const;

  return (
    <Card style={styles.card}>
      {statistics.map(
        ({ name, count }, index) =>
          count !== null && (
            <View key={name} accessible style={[styles.column, index > 0 && styles.dividedColumn]}>
              <AppText variant="title" align="center">
                {count}
              </AppText>
              <AppText variant="bodySmall" color="textSecondary" align="center" maxScale={1.2}>
                {t(`completion.${name}`, { count })}
              </AppText>
            </View>
          ),
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.sm, paddingHorizontal: 0 },
  column: { flex: 1, paddingBottom: spacing.xs, paddingHorizontal: 2 },
  dividedColumn: { borderLeftWidth: 1, borderColor: colors.border },
}));
