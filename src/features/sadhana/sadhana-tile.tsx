import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SummaryTile } from '@/components';
import { STARTER_GOAL, STARTER_JAAP_PATH } from '@/practice/starter-jaap';
import { useMantraTotals } from '@/practice/use-mantra-totals';
import { useStreak } from '@/practice/use-streak';

import { formatCount } from './format-count';
import { useDailyTotals } from './use-daily-totals';

export function SadhanaTile() {
  const { t } = useTranslation(['sadhana', 'common']);
  const streakQuery = useStreak();
  const todayQuery = useDailyTotals(1);
  const mantrasQuery = useMantraTotals();
  const queries = [streakQuery, todayQuery, mantrasQuery];

  function getContent(): { value: string; detail?: string; path?: string } {
    const [today] = todayQuery.data ?? [];
    if (!streakQuery.data || !mantrasQuery.data || !today) return { value: t('common:loadFailed') };
    const { currentDayCount, longestDayCount } = streakQuery.data;
    if (longestDayCount === 0 && mantrasQuery.data.length === 0) {
      return {
        value: t('tile.start', { goal: STARTER_GOAL }),
        detail: t('tile.startDetail'),
        path: STARTER_JAAP_PATH,
      };
    }
    const value =
      today.jaapCount === 0 && today.poojaCount > 0
        ? t('poojaCount', { count: today.poojaCount })
        : t('jaapCount', { jaapCount: formatCount(today.jaapCount) });
    if (currentDayCount > 0) return { value, detail: t('tile.streak', { count: currentDayCount }) };
    return { value, detail: t(longestDayCount > 0 ? 'streak.broken' : 'tile.noStreak') };
  }

  const { path = '/sadhana', ...content } = getContent();
  return (
    <SummaryTile
      {...content}
      label={t('tile.label')}
      artId="mala"
      tone="accent"
      isLoading={queries.some((query) => query.isPending)}
      onPress={() => router.navigate(path)}
    />
  );
}
