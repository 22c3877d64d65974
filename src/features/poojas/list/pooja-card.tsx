import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFestivalLabels } from '@/almanac';
import { useDeityLookup } from '@/catalog';
import { AppPressable, AppText, Card } from '@/components';
import { DownloadControl, useDownloadStatus } from '@/downloads';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';
import { countDaysBetween, type IsoDate } from '@/time/zoned-time';

import { CardArt } from './card-art';
import type { PoojaEntry } from './pooja-entries';

function DateLabel({ date, todayDate }: { date: IsoDate; todayDate: IsoDate }) {
  const { appendYear, formatDate } = useFormatters();
  const { formatCountdown } = useFestivalLabels();
  // A festival of the previous date is listed only while its window runs past midnight.
  const dayCount = Math.max(0, countDaysBetween(todayDate, date));
  const isNear = dayCount <= 1;
  return (
    <AppText variant="label" color={isNear ? 'textAccent' : 'textGold'}>
      {isNear ? formatCountdown(dayCount) : appendYear(formatDate(date, 'short'), date, todayDate)}
    </AppText>
  );
}

export const PoojaCard = memo(function PoojaCard({
  item,
  date,
  todayDate,
}: PoojaEntry & { todayDate: IsoDate }) {
  const { t } = useTranslation(['common', 'downloads']);
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const isUnavailable = useDownloadStatus(item.id).state === 'offline';
  const deity = getDeity(item.deity);
  return (
    <View style={styles.fill}>
      <AppPressable onPress={() => router.navigate(`/pooja/${item.id}`)} style={styles.fill}>
        <Card style={styles.card}>
          <CardArt emblemId={deity.emblemId} />
          <View style={styles.text}>
            <View style={styles.fill}>
              {date !== undefined && <DateLabel date={date} todayDate={todayDate} />}
              <AppText variant="bodyStrong">{item.title[language]}</AppText>
              {isUnavailable && (
                <AppText variant="caption" color="textGold">
                  {t('downloads:whenOnline')}
                </AppText>
              )}
            </View>
            <View style={styles.facts}>
              <AppText variant="bodySmall" color="textSecondary">
                {deity.name[language]}
              </AppText>
              {item.durationMin !== undefined && (
                <AppText variant="bodySmall" color="textSecondary">
                  {t('minutes', { minuteCount: item.durationMin })}
                </AppText>
              )}
            </View>
          </View>
        </Card>
      </AppPressable>
      <View style={styles.downloadControl}>
        <DownloadControl itemId={item.id} isNarrow />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0 },
  text: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  facts: { paddingRight: MIN_TOUCH_SIZE - spacing.sm },
  downloadControl: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
