import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/almanac';
import { ListenButton } from '@/audio';
import { useBundledCatalog, useCatalogIndex, useChapter, type Verse } from '@/catalog';
import { ActionButton, OrnamentDivider, SectionHeader, Skeleton, VerseCard } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { getVerseMeaning, MeaningText, OriginalLines, useRecitedLineIndex } from '@/scripture';
import { useSetting } from '@/store/use-settings';
import { spacing } from '@/styles/theme';

import { getReaderHref } from '../routes';
import { ShareSheet } from '../share/share-sheet';
import { chooseDailyShloka } from './daily-shloka';

function ShlokaLines({ verse }: { verse: Verse }) {
  return <OriginalLines passage={verse} recitedLineIndex={useRecitedLineIndex(verse)} />;
}

export function ShlokaOfTheDay() {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const rate = useSetting('recitationRate');
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const item = chooseDailyShloka(useCatalogIndex().items, useBundledCatalog(), useToday().date);
  const { data: chapter, isLoading } = useChapter(item?.id, 1);
  const verse = chapter?.verses[0];
  if (isLoading) return <Skeleton height={320} />;
  if (!item || !verse) return null;

  const position = { textId: item.id, chapter: chapter.number, verse: verse.number };
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('dailyShloka.title')}
        action={
          <ActionButton
            variant="text"
            isCompact
            label={t('dailyShloka.read')}
            aria-label={t('dailyShloka.readTitle', { title: item.title[language] })}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate(getReaderHref(position))}
            style={styles.link}
          />
        }
      />
      <VerseCard>
        <ShlokaLines verse={verse} />
        <OrnamentDivider />
        <MeaningText meaning={getVerseMeaning(verse)} align="center" style={styles.meaning} />
        <View style={styles.actions}>
          {verse.audioUrl !== undefined && (
            <ListenButton path={verse.audioUrl} rate={rate} style={styles.listen} />
          )}
          <ActionButton
            variant="tonal"
            isCompact
            icon="share-social-outline"
            label={t('share.action')}
            onPress={() => setIsShareSheetOpen(true)}
          />
        </View>
      </VerseCard>
      {isShareSheetOpen && (
        <ShareSheet position={position} verse={verse} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  meaning: { padding: spacing.xs },
  listen: { alignSelf: 'stretch' },
  link: { paddingRight: 0, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
