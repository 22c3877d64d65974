import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findRahuKaalAt, type Today } from '@/almanac';
import { AppPressable, Icon, ProgressRing, StatusBanner } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { getElapsedFraction } from '@/panchang';
import { useTheme } from '@/styles/theme-context';

/** A banner whose ring empties as Rahu Kaal passes. Renders nothing at other times. */
export function RahuKaalCountdown({ today: { nowMs, tz, location } }: { today: Today }) {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const rahuKaal = location && findRahuKaalAt(nowMs, location);
  if (!rahuKaal) return null;

  const remainingFraction = 1 - getElapsedFraction(rahuKaal, nowMs);
  return (
    <AppPressable onPress={() => router.navigate('/panchang')}>
      <StatusBanner
        tone="warning"
        title={t('rahuKaal.title')}
        detail={t('rahuKaal.detail', { time: formatTime(rahuKaal.endMs, tz) })}
        leading={
          <ProgressRing
            size={44}
            fraction={remainingFraction}
            color="warning"
            trackColor={colors.surface}
          >
            <Icon name="hourglass-outline" size={20} color="warning" />
          </ProgressRing>
        }
        trailing={<Icon name="chevron-forward" size={18} />}
        style={{ borderWidth: 1, borderColor: colors.warning }}
      />
    </AppPressable>
  );
}
