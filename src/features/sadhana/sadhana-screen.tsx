import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import MalaIcon from '@assets/art/tab-mala.svg';
import {
  ActionButton,
  EmptyState,
  Screen,
  ScreenScrollView,
  Skeleton,
  StatusBanner,
  TabHeader,
  useScrollThreshold,
} from '@/components';
import { STARTER_GOAL, STARTER_JAAP_PATH } from '@/practice/starter-jaap';
import { useMantraTotals } from '@/practice/use-mantra-totals';
import { useStreak } from '@/practice/use-streak';
import { radii } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import { CHART_DAY_COUNT } from './chart-scale';
import { DailyChart } from './daily-chart';
import { HistoryList } from './history-list';
import { MantraTotals } from './mantra-totals';
import { StreakCard } from './streak-card';
import { TodayTotals } from './today-totals';
import { useDailyTotals } from './use-daily-totals';
import { useHistory } from './use-history';

function EmptySadhana() {
  const { t } = useTranslation('sadhana', { keyPrefix: 'empty' });
  const { colors } = useTheme();
  return (
    <ScreenScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyState artId="mala" title={t('title')} message={t('message', { goal: STARTER_GOAL })}>
        <ActionButton
          label={t('beginJaap')}
          leading={<MalaIcon width={24} height={24} color={colors.onAccent} />}
          onPress={() => router.navigate(STARTER_JAAP_PATH)}
        />
        <ActionButton
          variant="text"
          label={t('choosePooja')}
          onPress={() => router.navigate('/poojas')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function SadhanaScreen() {
  const { t } = useTranslation();
  const streakQuery = useStreak();
  const daysQuery = useDailyTotals(CHART_DAY_COUNT);
  const mantrasQuery = useMantraTotals();
  const historyQuery = useHistory();
  const { isPastThreshold: isScrolled, scrollProps } = useScrollThreshold(0);
  const queries = [streakQuery, daysQuery, mantrasQuery, historyQuery];
  const todayTotal = daysQuery.data?.at(-1);

  function renderContent() {
    if (queries.some((query) => query.isPending)) {
      return (
        <ScreenScrollView>
          <Skeleton height={172} borderRadius={radii.hero} />
          <Skeleton height={60} />
          <Skeleton height={200} borderRadius={radii.card} />
        </ScreenScrollView>
      );
    }
    if (historyQuery.data?.length === 0) return <EmptySadhana />;
    return (
      <HistoryList
        scrollProps={scrollProps}
        sections={historyQuery.data ?? []}
        onEndReached={() =>
          historyQuery.hasNextPage && historyQuery.fetchNextPage({ cancelRefetch: false })
        }
      >
        {queries.some((query) => query.isError) && (
          <StatusBanner
            tone="warning"
            icon="alert-circle-outline"
            title={t('loadFailed')}
            action={{
              label: t('retry'),
              onPress: () => queries.forEach((query) => query.refetch()),
            }}
          />
        )}
        {streakQuery.data && daysQuery.data && (
          <StreakCard streak={streakQuery.data} days={daysQuery.data} />
        )}
        {todayTotal && <TodayTotals total={todayTotal} />}
        {daysQuery.data && <DailyChart days={daysQuery.data} />}
        {mantrasQuery.data && <MantraTotals totals={mantrasQuery.data} />}
      </HistoryList>
    );
  }

  return (
    <Screen>
      <TabHeader tab="sadhana" hasDivider={isScrolled} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1, justifyContent: 'center' } });
