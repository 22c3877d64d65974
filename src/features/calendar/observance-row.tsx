import { router } from 'expo-router';
import { View } from 'react-native';

import { getFestivalPath, useFestivalLabels, usePanchangNames } from '@/almanac';
import { ContentRow } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { ObservanceMark } from './observance-mark';
import { getObservanceName, type CalendarDay, type Observance } from './observances';

interface ObservanceRowProps {
  observance: Observance;
  day: CalendarDay;
  detail?: string;
  /** A festival's row opens its detail screen instead. */
  onPressLunarDay(type: Exclude<Observance['type'], 'festival'>): void;
}

export function ObservanceRow({ observance, day, detail, onPressLunarDay }: ObservanceRowProps) {
  const styles = useStyles();
  const { getArtId } = useFestivalLabels();
  const title = getObservanceName(observance, day, usePanchangNames(), useLanguage());

  if (observance.type === 'festival') {
    const { festival } = observance;
    return (
      <ContentRow
        title={title}
        detail={detail}
        artId={getArtId(festival)}
        onPress={() => router.navigate(getFestivalPath({ festival, date: day.date }))}
      />
    );
  }

  const rowProps = { title, detail, onPress: () => onPressLunarDay(observance.type) };
  if (observance.type === 'ekadashi') return <ContentRow {...rowProps} artId="vishnu" />;

  const moon = (
    <View style={styles.moonDisc}>
      <ObservanceMark type={observance.type} size={24} />
    </View>
  );
  return <ContentRow {...rowProps} leading={moon} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  moonDisc: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
}));
