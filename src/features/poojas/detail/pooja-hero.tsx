import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EmblemId, Pooja } from '@/catalog';
import { AppText, ArchFrame, Icon, Mandala, type IconName } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import { useLengthLabels } from './use-length-labels';

function PoojaFact({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={17} color="textSecondary" />
      <AppText variant="bodySmall" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function PoojaHero({ pooja, emblemId }: { pooja: Pooja; emblemId: EmblemId }) {
  const { t } = useTranslation('poojas');
  const { colors, isDark } = useTheme();
  const { durationLabel, stepCountLabel } = useLengthLabels(pooja);
  const language = useLanguage();
  const archWidth = useIsLargeText() ? 100 : 152;
  return (
    <>
      <View style={styles.art}>
        <Mandala
          size={archWidth * 1.8}
          color={isDark ? colors.hairline : colors.surface}
          opacity={isDark ? 0.25 : 0.7}
          style={styles.mandala}
        />
        <ArchFrame artId={emblemId} width={archWidth} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {pooja.title[language]}
      </AppText>
      <View style={styles.facts}>
        <PoojaFact icon="time-outline" label={durationLabel} />
        <PoojaFact icon="list-outline" label={stepCountLabel} />
        <PoojaFact icon="headset-outline" label={t('audioLanguages')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The top margin clears the header.
  art: { alignItems: 'center', marginTop: 60, marginBottom: spacing.sm },
  mandala: { bottom: -spacing.xl },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
