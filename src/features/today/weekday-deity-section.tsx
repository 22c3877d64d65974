import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/almanac';
import { useCatalogIndex, useDeityLookup, useJaapMantras, type Mantra } from '@/catalog';
import { AppPressable, AppText, ArchFrame, SectionHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { getTransliteration } from '@/scripture';
import { useSetting } from '@/store/use-settings';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';
import { getIsoWeekday } from '@/time/zoned-time';

import { ShortcutTile } from './shortcut-tile';
import { getWeekdayWorship, listShortcuts } from './weekday-worship';

function MantraLink({ mantra }: { mantra: Mantra }) {
  const language = useLanguage();
  const transliterationStyle = useSetting('transliterationStyle');
  return (
    <AppPressable onPress={() => router.navigate(`/mantra/${mantra.id}`)} style={styles.mantraLink}>
      <AppText variant="scriptureCompact" color="textAccent">
        {mantra.original}
      </AppText>
      {language === 'en' && (
        <AppText variant="transliteration" color="textSecondary">
          {getTransliteration(mantra, transliterationStyle)}
        </AppText>
      )}
    </AppPressable>
  );
}

export function WeekdayDeitySection() {
  const { t } = useTranslation('today');
  const isLargeText = useIsLargeText();
  const getDeity = useDeityLookup();
  const weekday = getIsoWeekday(useToday().date);
  const { deityId, itemIds } = getWeekdayWorship(weekday);
  const mantra = useJaapMantras().find(({ id }) => id === itemIds.jaap);
  const shortcuts = listShortcuts(weekday, useCatalogIndex().items);

  return (
    <>
      <SectionHeader title={t(`deities.${deityId}.title`)} />
      <View style={styles.deity}>
        {!isLargeText && <ArchFrame artId={getDeity(deityId).emblemId} width={100} />}
        <View style={styles.text}>
          {mantra && <MantraLink mantra={mantra} />}
          <AppText variant="bodySmall" color="textSecondary">
            {t(`deities.${deityId}.suggestion`)}
          </AppText>
        </View>
      </View>
      <View style={styles.shortcuts}>
        {shortcuts.map((shortcut) => (
          <ShortcutTile key={shortcut.type} shortcut={shortcut} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  deity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  mantraLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: spacing.xs },
});
