import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isDuringPeriod } from '@/almanac';
import { AppText, Divider } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { getAbhijitMuhurat, getElapsedFraction, getRahuKaal, type TimeRange } from '@/panchang';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from '@/styles/theme';

import { TermButton } from '../glossary';
import { useCalendarFormatters } from '../use-calendar-formatters';
import type { DaySectionProps } from './day-section-props';
import { SunArcDrawing } from './sun-arc-drawing';
import { layoutArcLabels, type LabelBox } from './sun-arc-layout';

const MAX_CAPTION_SCALE = 1.3;

function ArcLabel({ box, color, text }: { box: LabelBox | null; color: ColorName; text: string }) {
  if (box === null) return null;
  return (
    <View style={[styles.label, box]}>
      <AppText variant="label" color={color} align="center" maxScale={1}>
        {text}
      </AppText>
    </View>
  );
}

function HorizonTime({ termId, time }: { termId: 'sunrise' | 'sunset'; time: string }) {
  const { t } = useTranslation('calendar');
  const name = t(`terms.${termId}.name`);
  return (
    <TermButton termId={termId} aria-label={`${name}, ${time}`} style={styles.horizonTime}>
      <AppText variant="bodyStrong" maxScale={MAX_CAPTION_SCALE}>
        {time}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" maxScale={MAX_CAPTION_SCALE}>
        {name}
      </AppText>
    </TermButton>
  );
}

type SunArcProps = DaySectionProps & { daytime: TimeRange };

/** Hidden from screen readers and never scaled: the muhurat tiles give the same times as text. */
function LabelledArc({ panchang, daytime, nowMs, tz }: SunArcProps) {
  const { t } = useTranslation('calendar');
  const { formatClock } = useFormatters();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const [rahuKaal, abhijit] = [getRahuKaal(panchang), getAbhijitMuhurat(panchang)];
  if (rahuKaal === null) return null;

  const getFractions = ({ startMs, endMs }: TimeRange) => ({
    start: getElapsedFraction(daytime, startMs),
    middle: getElapsedFraction(daytime, (startMs + endMs) / 2),
    end: getElapsedFraction(daytime, endMs),
  });
  const periods = { rahuKaal: getFractions(rahuKaal), abhijit: abhijit && getFractions(abhijit) };
  const sunFraction = isDuringPeriod(nowMs, daytime) ? getElapsedFraction(daytime, nowMs) : null;
  const boxes = layoutArcLabels(
    {
      rahuKaal: periods.rahuKaal.middle,
      abhijit: periods.abhijit?.middle ?? null,
      now: sunFraction,
    },
    width,
  );
  const height = Math.max(
    ...Object.values(boxes).map((box) => (box ? box.bottom + box.height : 0)),
  );
  const rahuKaalTimes = `${formatClock(rahuKaal.startMs, tz)}–${formatClock(rahuKaal.endMs, tz)}`;

  return (
    <View aria-hidden style={[styles.arc, { height }]}>
      <SunArcDrawing width={width} sunFraction={sunFraction} {...periods} />
      <ArcLabel
        box={boxes.rahuKaal}
        color="warning"
        text={`${t('terms.rahuKaal.name')}\n${rahuKaalTimes}`}
      />
      {abhijit && (
        <ArcLabel
          box={boxes.abhijit}
          color="success"
          text={t('arc.abhijit', { time: formatClock(abhijit.startMs, tz) })}
        />
      )}
      <ArcLabel
        box={boxes.now}
        color="textAccent"
        text={t('arc.now', { time: formatClock(nowMs, tz) })}
      />
    </View>
  );
}

export function SunArc(props: SunArcProps) {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const { formatDuration } = useCalendarFormatters();
  const { daytime, tz } = props;
  return (
    <View>
      <LabelledArc {...props} />
      <Divider />
      <View style={styles.captions}>
        <HorizonTime termId="sunrise" time={formatTime(daytime.startMs, tz)} />
        <AppText
          variant="bodySmall"
          color="textSecondary"
          align="center"
          maxScale={MAX_CAPTION_SCALE}
          style={styles.duration}
        >
          {t('arc.daylight', { duration: formatDuration(daytime) })}
        </AppText>
        <HorizonTime termId="sunset" time={formatTime(daytime.endMs, tz)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { justifyContent: 'flex-end', marginTop: spacing.xs },
  label: { position: 'absolute', justifyContent: 'flex-end' },
  captions: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  horizonTime: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  duration: { flex: 1 },
});
