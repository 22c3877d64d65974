import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDuringPeriod } from '@/almanac';
import { AppText, Icon, SectionHeader } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import {
  getAbhijitMuhurat,
  getBrahmaMuhurat,
  getGulikaKaal,
  getRahuKaal,
  getYamaganda,
  hasOverlap,
  type TimeRange,
} from '@/panchang';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { TermButton } from '../glossary';
import { useCalendarFormatters } from '../use-calendar-formatters';
import type { DaySectionProps } from './day-section-props';

const TILE_APPEARANCE = {
  abhijit: { icon: 'sunny', text: 'success', fill: 'successSurface' },
  brahma: { icon: 'moon-outline', text: 'success', fill: 'successSurface' },
  rahuKaal: { icon: 'hourglass-outline', text: 'warning', fill: 'warningSurface' },
  yamaganda: { icon: 'alert-circle-outline', text: 'textPrimary', fill: 'surfaceMuted' },
  gulika: { icon: 'alert-circle-outline', text: 'textPrimary', fill: 'surfaceMuted' },
} as const;

const HALF_WIDTH_PERIODS = [
  { termId: 'brahma', getPeriod: getBrahmaMuhurat },
  { termId: 'rahuKaal', getPeriod: getRahuKaal },
  { termId: 'yamaganda', getPeriod: getYamaganda },
  { termId: 'gulika', getPeriod: getGulikaKaal },
] as const;

interface PeriodTileProps {
  termId: keyof typeof TILE_APPEARANCE;
  status?: string;
  details: string[];
  isCurrent?: boolean;
  isFullWidth?: boolean;
}

function PeriodTile({
  termId,
  status,
  details,
  isCurrent = false,
  isFullWidth = false,
}: PeriodTileProps) {
  const { t } = useTranslation('calendar');
  const { colors, shadows } = useTheme();
  const isLargeText = useIsLargeText();
  const { icon, text, fill } = TILE_APPEARANCE[termId];
  const title = [t(`terms.${termId}.name`), isCurrent ? t('muhurat.now') : status]
    .filter(Boolean)
    .join(', ');
  return (
    <TermButton
      termId={termId}
      aria-label={[title, ...details].join(', ')}
      style={[
        styles.tile,
        { flexBasis: isFullWidth || isLargeText ? '100%' : '40%', backgroundColor: colors[fill] },
        isCurrent && { borderColor: colors[text], boxShadow: shadows.raised },
      ]}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} size={18} color={text} />
        <AppText variant={isFullWidth ? 'bodyStrong' : 'label'} color={text} style={styles.title}>
          {title}
        </AppText>
      </View>
      {details.map((detail) => (
        <AppText key={detail} variant="bodySmall">
          {detail}
        </AppText>
      ))}
    </TermButton>
  );
}

type MuhuratSectionProps = DaySectionProps & { isToday: boolean };

function AbhijitTile({ panchang, nowMs, tz, isToday }: MuhuratSectionProps) {
  const { t } = useTranslation('calendar');
  const { formatShortTimeRange } = useFormatters();
  const { formatDuration } = useCalendarFormatters();
  const [abhijit, rahuKaal] = [getAbhijitMuhurat(panchang), getRahuKaal(panchang)];
  if (abhijit === null)
    return <PeriodTile termId="abhijit" isFullWidth details={[t('muhurat.noAbhijit')]} />;

  const timeUntilStart: TimeRange = { startMs: nowMs, endMs: abhijit.startMs };
  const isUpcoming = isToday && nowMs < abhijit.startMs;
  const details = [formatShortTimeRange(abhijit, tz)];
  if (rahuKaal && hasOverlap(abhijit, rahuKaal)) details.push(t('muhurat.partlyInRahuKaal'));
  return (
    <PeriodTile
      termId="abhijit"
      isFullWidth
      isCurrent={isDuringPeriod(nowMs, abhijit) && !isDuringPeriod(nowMs, rahuKaal)}
      status={
        isUpcoming ? t('muhurat.startsIn', { duration: formatDuration(timeUntilStart) }) : undefined
      }
      details={details}
    />
  );
}

/** For a date that has a sunrise and a sunset. */
export function MuhuratSection(props: MuhuratSectionProps) {
  const { t } = useTranslation('calendar');
  const { formatShortTimeRange } = useFormatters();
  const { panchang, nowMs, tz } = props;
  return (
    <>
      <SectionHeader title={t('muhurat.title')} />
      <View style={styles.tiles}>
        <AbhijitTile {...props} />
        {HALF_WIDTH_PERIODS.map(({ termId, getPeriod }) => {
          const period = getPeriod(panchang);
          return (
            period && (
              <PeriodTile
                key={termId}
                termId={termId}
                isCurrent={isDuringPeriod(nowMs, period)}
                details={[formatShortTimeRange(period, tz)]}
              />
            )
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
