import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeityLookup, type IndexItem } from '@/catalog';
import { ActionButton, HeroCard } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

import { useResumePosition } from '../progress/use-reading-progress';
import { getReaderHref } from '../routes';

/** Leads to the chapters until there is a verse to resume at. */
export function GitaCard({ item }: { item: IndexItem }) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const position = useResumePosition(item.id);
  const { chapterCount = 0, verseCount = 0 } = item;
  const openChapters = () => router.navigate(`/text/${item.id}`);

  return (
    <View>
      <HeroCard
        gradient="teal"
        artId={getDeity(item.deity).emblemId}
        label={language === 'en' ? item.title.hi : t('gitaTagline')}
        title={item.title[language]}
        detail={`${t('chapterCount', { count: chapterCount })} · ${t('verseCount', { count: verseCount })}`}
        actionLabel={
          position
            ? t('continueAt', { chapter: position.chapter, verse: position.verse })
            : t('beginReading')
        }
        onPress={
          position ? () => router.navigate(getReaderHref({ textId: item.id })) : openChapters
        }
      />
      {position && (
        <ActionButton
          variant="text"
          isCompact
          icon="list"
          label={t('allChapters')}
          onPress={openChapters}
          style={styles.chaptersLink}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chaptersLink: { marginBottom: -spacing.md } });
