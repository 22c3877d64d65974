import { useTranslation } from 'react-i18next';

import { RowGroup, Skeleton, StatusBanner } from '@/components';
import { radii } from '@/styles/theme';

import type { City } from './city-list';
import { CityRow } from './city-row';
import type { useCitySearch } from './use-city-search';

interface CityResultsProps {
  search: ReturnType<typeof useCitySearch>;
  query: string;
  selectedCity: City | null;
  onSelect(city: City): void;
}

export function CityResults({ search, query, selectedCity, onSelect }: CityResultsProps) {
  const { t } = useTranslation(['location', 'common']);
  const { cities, isError, retryLoad } = search;
  if (isError) {
    const action = { label: t('common:retry'), onPress: retryLoad };
    return <StatusBanner tone="warning" title={t('cityListFailed')} action={action} />;
  }
  if (!cities) return <Skeleton height={208} borderRadius={radii.card} />;
  if (cities.length === 0) {
    return (
      <StatusBanner
        tone="info"
        icon="map-outline"
        title={t('noMatch.title')}
        detail={t('noMatch.detail')}
      />
    );
  }
  return (
    <RowGroup role="radiogroup" aria-label={t('results')}>
      {cities.map((city) => (
        <CityRow
          key={city.id}
          city={city}
          query={query}
          isSelected={city.id === selectedCity?.id}
          onSelect={() => onSelect(city)}
        />
      ))}
    </RowGroup>
  );
}
