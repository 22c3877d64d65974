import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePanchangNames } from '@/almanac';
import { AppText, Icon, RowGroup, type IconName } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import type { PanchangElement } from '@/panchang';
import { useSetting } from '@/store/use-settings';
import { spacing } from '@/styles/theme';

import { TermButton, type TermId } from '../glossary';
import { useCalendarFormatters } from '../use-calendar-formatters';
import type { DaySectionProps } from './day-section-props';

const ELEMENTS: { element: PanchangElement; icon: IconName }[] = [
  { element: 'tithi', icon: 'moon' },
  { element: 'nakshatra', icon: 'sparkles' },
  { element: 'yoga', icon: 'infinite' },
  { element: 'karana', icon: 'contrast' },
];

interface TermRowProps {
  termId: TermId;
  icon: IconName;
  /** The first entry is the one that names the day. */
  entries: { value: string; detail?: string }[];
}

function TermRow({ termId, icon, entries }: TermRowProps) {
  const { t } = useTranslation('calendar');
  const name = t(`terms.${termId}.name`);
  const spokenEntries = entries.map(({ value, detail }) => (detail ? `${value} ${detail}` : value));
  return (
    <TermButton termId={termId} aria-label={[name, ...spokenEntries].join(', ')} style={styles.row}>
      <Icon name={icon} color="hairline" />
      <View style={styles.text}>
        <View style={styles.term}>
          <AppText variant="bodySmall" color="textSecondary">
            {name}
          </AppText>
          <Icon name="information-circle-outline" size={15} color="textSecondary" />
        </View>
        {entries.map(({ value, detail }, entryIndex) => (
          <View key={value} style={styles.entry}>
            <AppText variant={entryIndex === 0 ? 'subtitle' : 'label'}>{value}</AppText>
            {detail !== undefined && (
              <AppText
                variant={entryIndex === 0 ? 'label' : 'bodySmall'}
                color={entryIndex === 0 ? 'textPrimary' : 'textSecondary'}
              >
                {detail}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </TermButton>
  );
}

export function ElementCard({ panchang, tz }: Omit<DaySectionProps, 'nowMs'>) {
  const { t } = useTranslation('calendar');
  const { formatDatedTime } = useCalendarFormatters();
  const names = usePanchangNames();
  return (
    <RowGroup>
      {ELEMENTS.map(({ element, icon }) => (
        <TermRow
          key={element}
          termId={element}
          icon={icon}
          entries={panchang[element].map(({ index, endMs }) => ({
            value: names.getSegmentName(element, index),
            detail: t('until', { time: formatDatedTime(endMs, panchang.date, tz) }),
          }))}
        />
      ))}
    </RowGroup>
  );
}

export function LunarCalendarCard({ panchang, tz }: Omit<DaySectionProps, 'nowMs'>) {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const names = usePanchangNames();
  const monthSystem = useSetting('monthSystem');
  const tithi = panchang.tithi[0].index;
  const moonrise = panchang.moonrise === null ? t('noMoonrise') : formatTime(panchang.moonrise, tz);
  const month = {
    value: names.getMonthName(panchang, tithi),
    detail: t(`monthSystems.${monthSystem}`),
  };
  return (
    <RowGroup>
      <TermRow termId="moonrise" icon="cloudy-night" entries={[{ value: moonrise }]} />
      <TermRow termId="paksha" icon="ellipse" entries={[{ value: names.getPakshaName(tithi) }]} />
      <TermRow termId="month" icon="calendar" entries={[month]} />
      <TermRow termId="samvat" icon="planet" entries={[{ value: String(panchang.vikramSamvat) }]} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
