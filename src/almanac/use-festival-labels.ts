import { useTranslation } from 'react-i18next';

import { useDeityLookup, type Festival } from '@/catalog';
import type { ArtId } from '@/styles/artwork';

import { usePanchangNames } from './use-panchang-names';

export function useFestivalLabels() {
  const { t } = useTranslation('panchang');
  const names = usePanchangNames();
  const getDeity = useDeityLookup();

  function getArtId({ illustrationId, deity }: Festival): ArtId {
    return illustrationId ?? getDeity(deity).emblemId;
  }

  /** "Kartika Amavasya": the tithi that defines the festival, which is not always the sunrise's. */
  function getLunarDateName({ dateRule }: Festival): string | undefined {
    const { amantaMonth, tithi, offsetDays } = dateRule;
    if (amantaMonth === undefined || tithi === undefined || offsetDays) return undefined;
    return names.getLunarDateName({ amantaMonth, isAdhika: false }, tithi);
  }

  /** "Today", "Tomorrow", "In 3 days". `dayCount` is not negative. */
  function formatCountdown(dayCount: number): string {
    if (dayCount === 0) return t('countdown.today');
    return dayCount === 1 ? t('countdown.tomorrow') : t('countdown.later', { dayCount });
  }

  return { formatCountdown, getArtId, getLunarDateName };
}
