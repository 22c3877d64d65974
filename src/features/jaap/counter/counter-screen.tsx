import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useMantra } from '@/catalog';
import { Screen, ScreenHeader, ScreenScrollView, Skeleton } from '@/components';
import { findLastMantraSession, JAAP_GOALS } from '@/database/jaap-session-repository';
import { ItemUnavailable } from '@/downloads';
import { useServices } from '@/services/services-context';
import { radii, spacing } from '@/styles/theme';

import { CounterView } from './counter-view';

function useLastSession(mantraId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['practice', 'lastMantraSession', mantraId],
    queryFn: () => findLastMantraSession(database, mantraId),
    // A counter that started from a cached session would overwrite the newer count.
    gcTime: 0,
  });
}

export function CounterScreen() {
  const { id, goal } = useLocalSearchParams<{ id: string; goal?: string }>();
  const mantraQuery = useMantra(id);
  const sessionQuery = useLastSession(id);
  const failedQuery = [mantraQuery, sessionQuery].find((query) => query.isError);

  if (mantraQuery.data?.jaapEnabled === false) return <Redirect href={`/mantra/${id}`} />;
  if (mantraQuery.data && sessionQuery.data !== undefined) {
    return (
      <CounterView
        key={id}
        mantra={mantraQuery.data}
        lastSession={sessionQuery.data}
        requestedGoal={JAAP_GOALS.find((option) => String(option) === goal)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      {failedQuery ? (
        <ItemUnavailable itemId={id} onRetry={failedQuery.refetch} />
      ) : (
        <ScreenScrollView contentContainerStyle={styles.skeletons}>
          <Skeleton height={40} width="60%" />
          <Skeleton height={300} width={300} borderRadius={radii.full} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeletons: { alignItems: 'center', gap: spacing.xxl } });
