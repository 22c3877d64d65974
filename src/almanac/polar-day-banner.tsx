import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components';
import type { SunTimes } from '@/panchang';

/** Explains a date that lacks a sunrise or a sunset. */
export function PolarDayBanner({ sunTimes }: { sunTimes: SunTimes }) {
  const { t } = useTranslation('panchang');
  return (
    <StatusBanner
      tone="info"
      icon="earth-outline"
      title={t(sunTimes.sunrise === null ? 'polar.noSunrise' : 'polar.noSunset')}
      detail={t('polar.detail')}
    />
  );
}
