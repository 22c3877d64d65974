import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { StatusBanner } from '@/components';
import { useFormatters } from '@/locales/use-formatters';

import { findRahuKaalAt, isDuringPeriod } from './day-periods';
import { useToday } from './use-today';

interface RahuKaalBannerProps {
  /** The current time, or a planned start. */
  instantMs: number;
  /** False leaves only the title, for a banner that is pinned on a small screen. */
  hasDetail?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing outside Rahu Kaal, or while there is no location. */
export function RahuKaalBanner({ instantMs, hasDetail = true, style }: RahuKaalBannerProps) {
  const { t } = useTranslation('panchang');
  const { formatTime, formatTimeRange } = useFormatters();
  const { nowMs, tz, location } = useToday();
  const rahuKaal = location && findRahuKaalAt(instantMs, location);
  if (!rahuKaal) return null;

  const timing = isDuringPeriod(nowMs, rahuKaal) ? 'now' : 'planned';
  const times = { endTime: formatTime(rahuKaal.endMs, tz), range: formatTimeRange(rahuKaal, tz) };
  return (
    <StatusBanner
      tone="warning"
      icon="hourglass-outline"
      title={t(`rahuKaalWarning.${timing}.title`, times)}
      detail={hasDetail ? t(`rahuKaalWarning.${timing}.detail`, times) : undefined}
      style={style}
    />
  );
}
