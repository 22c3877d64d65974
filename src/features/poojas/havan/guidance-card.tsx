import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Pooja } from '@/catalog';
import { AppText, Card, SegmentedControl } from '@/components';
import { EXPERIENCED_AHUTI_COUNTS } from '@/practice/ahuti-counts';
import { spacing } from '@/styles/theme';

const AHUTI_OPTIONS = EXPERIENCED_AHUTI_COUNTS.map((value) => ({ value, label: String(value) }));
const LEVELS = ['firstTime', 'experienced'] as const;

interface GuidanceCardProps {
  havan: Pooja;
  /** Null selects the first-time level. */
  experiencedAhutiCount: number | null;
  hasProgress: boolean;
  onChange(experiencedAhutiCount: number | null): void;
}

export function GuidanceCard({
  havan,
  experiencedAhutiCount,
  hasProgress,
  onChange,
}: GuidanceCardProps) {
  const { t } = useTranslation('poojas', { keyPrefix: 'havan.guidance' });
  const selectedLevel = experiencedAhutiCount === null ? 'firstTime' : 'experienced';
  const ahutiCount = havan.steps.find((step) => step.isAhutiTargetAdjustable)?.ahutiTarget;

  function selectLevel(level: (typeof LEVELS)[number]) {
    if (level !== selectedLevel)
      onChange(level === 'firstTime' ? null : EXPERIENCED_AHUTI_COUNTS[0]);
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subtitle">
        {t('title')}
      </AppText>
      <SegmentedControl
        label={t('title')}
        options={LEVELS.map((value) => ({ value, label: t(`${value}.name`) }))}
        selectedValue={selectedLevel}
        onSelect={selectLevel}
      />
      <AppText color="textSecondary">{t(`${selectedLevel}.detail`, { ahutiCount })}</AppText>
      {selectedLevel === 'experienced' && (
        <SegmentedControl<number>
          label={t('ahutiCount')}
          options={AHUTI_OPTIONS}
          selectedValue={experiencedAhutiCount}
          onSelect={onChange}
        />
      )}
      {hasProgress && (
        <AppText variant="bodySmall" color="textGold">
          {t('resumeNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
