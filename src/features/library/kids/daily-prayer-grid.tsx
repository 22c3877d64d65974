import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeityLookup, type Occasion } from '@/catalog';
import { AppPressable, AppText, Artwork } from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { ArtId } from '@/styles/artwork';
import { radii, spacing } from '@/styles/theme';
import { useIsLargeText, useTheme } from '@/styles/theme-context';

import type { DailyPrayer } from './kids-texts';

/** Without `artId`, a card shows the emblem of its deity. */
const OCCASION_ART: Record<Occasion, { artId?: ArtId; lightTint: string; darkTint: string }> = {
  waking: { artId: 'surya', lightTint: '#FFE29A', darkTint: '#453212' },
  bathing: { artId: 'water', lightTint: '#CFEDE8', darkTint: '#143638' },
  study: { lightTint: '#D5E8F3', darkTint: '#1B2C48' },
  meal: { artId: 'prasad', lightTint: '#DAEDC8', darkTint: '#1F3520' },
  lamp: { artId: 'diya', lightTint: '#FFD9C7', darkTint: '#48221C' },
  bedtime: { artId: 'chandra', lightTint: '#DFD8F3', darkTint: '#2D2452' },
};

interface DailyPrayerGridProps {
  prayers: DailyPrayer[];
  onOpen(textId: string): void;
}

export function DailyPrayerGrid({ prayers, onOpen }: DailyPrayerGridProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const { isDark } = useTheme();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {prayers.map(({ item, occasion }) => {
        const { artId, lightTint, darkTint } = OCCASION_ART[occasion];
        return (
          <AppPressable
            key={item.id}
            onPress={() => onOpen(item.id)}
            style={[styles.card, { flexBasis, backgroundColor: isDark ? darkTint : lightTint }]}
          >
            <Artwork artId={artId ?? getDeity(item.deity).emblemId} size={84} />
            <AppText variant="subtitle" align="center">
              {t(`kids.occasions.${occasion}`)}
            </AppText>
            <AppText variant="bodySmall" align="center">
              {item.title[language]}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.kids,
  },
});
