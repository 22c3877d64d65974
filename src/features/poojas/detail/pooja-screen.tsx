import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIndexItem, usePooja } from '@/catalog';
import { Screen, ScreenHeader, Skeleton } from '@/components';
import { ItemUnavailable } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';

import { HavanPreparation } from '../havan/havan-preparation';
import { PoojaDetail } from './pooja-detail';

function DetailSkeleton() {
  const { t } = useTranslation('poojas');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton width={160} height={188} borderRadius={radii.hero} />
      <Skeleton width="60%" height={36} />
      <Skeleton height={140} />
      <Skeleton height={66} borderRadius={radii.control} />
      <Skeleton height={208} borderRadius={radii.card} />
    </View>
  );
}

/** Serves the pooja and the havan route, so that no link opens a havan without its fire safety. */
export function PoojaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const item = useIndexItem(id);
  const { data: pooja, isError, refetch } = usePooja(id);

  if (pooja?.category === 'havan') return <HavanPreparation key={id} havan={pooja} />;
  if (pooja) return <PoojaDetail key={id} pooja={pooja} />;
  return (
    <Screen>
      <ScreenHeader title={item?.title[language]} />
      {isError ? <ItemUnavailable itemId={id} onRetry={refetch} /> : <DetailSkeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
