import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeityLookup } from '@/catalog';
import { AppPressable, AppText, Artwork, Card, Icon } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { usePlatform } from '@/services/services-context';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';
import { useNowMs } from '@/time/use-now';
import { getZonedTime } from '@/time/zoned-time';

import { findPrayerForHour, type DailyPrayer } from './kids-texts';

interface FeaturedPrayerCardProps {
  prayers: DailyPrayer[];
  onPlay(textId: string): void;
}

/** Starts the prayer for the present time of day with one touch. */
export function FeaturedPrayerCard({ prayers, onPlay }: FeaturedPrayerCardProps) {
  const { t } = useTranslation('library', { keyPrefix: 'kids' });
  const styles = useStyles();
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const isLargeText = useIsLargeText();
  const { hour } = getZonedTime(useNowMs(), usePlatform().clock.getTimeZone());
  const prayer = findPrayerForHour(prayers, hour);
  if (!prayer) return null;

  const { item, occasion } = prayer;
  return (
    <AppPressable onPress={() => onPlay(item.id)}>
      <Card isRaised style={styles.card}>
        {!isLargeText && <Artwork artId={getDeity(item.deity).emblemId} size={68} />}
        <View style={styles.text}>
          <AppText variant="label" color="textAccent">
            {t('sayItWithMe')}
          </AppText>
          <AppText variant="subtitle">{item.title[language]}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`occasions.${occasion}`)}
          </AppText>
        </View>
        <View style={styles.playDisc}>
          <Icon name="play" size={28} color="onAccent" />
        </View>
      </Card>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.kids,
  },
  text: { flex: 1 },
  playDisc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
