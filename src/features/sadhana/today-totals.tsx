import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import type { DailyTotal } from '@/database/practice-statistics-repository';
import { createThemedStyles } from '@/styles/theme-context';

import { formatCount } from './format-count';

const FIELDS = ['jaapCount', 'malaCount', 'poojaCount'] as const;

export function TodayTotals({ total }: { total: DailyTotal }) {
  const { t } = useTranslation('sadhana', { keyPrefix: 'todayTotals' });
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {FIELDS.map((field, index) => (
        <View
          key={field}
          accessible
          role="summary"
          style={[styles.figure, index > 0 && styles.dividedFigure]}
        >
          <AppText variant="title" align="center" maxScale={1.2}>
            {formatCount(total[field])}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary" align="center" maxScale={1.2}>
            {t(field, { count: total[field] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  figure: { flex: 1 },
  dividedFigure: { borderLeftWidth: 1, borderColor: colors.border },
}));
