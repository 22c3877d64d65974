import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaybackBar } from '@/audio';
import { useTextOutline, type TextOutline } from '@/catalog';
import { ActionBar, ActionButton, HeroScreen } from '@/components';
import { DownloadButton } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { useTheme } from '@/styles/theme-context';

import { AboutText } from '../about-text';
import { PendingTextScreen } from '../pending-text-screen';
import { countReadVerses } from '../progress/reading-position';
import { useChapterProgress, useResumePosition } from '../progress/use-reading-progress';
import { getReaderHref } from '../routes';
import { ChapterListHero } from './chapter-list-hero';
import { ChapterRow } from './chapter-row';

function ChapterList({ outline }: { outline: TextOutline }) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const gradient = useTheme().gradients[outline.category === 'gita' ? 'teal' : 'maroon'];
  const position = useResumePosition(outline.id);
  const { data: progressRows = [] } = useChapterProgress(outline.id);

  return (
    <HeroScreen
      title={outline.title[language]}
      headerColor={gradient[0]}
      hasDarkHero
      footer={
        <>
          <PlaybackBar />
          <ActionBar>
            <DownloadButton itemId={outline.id} />
            <ActionButton
              label={t(position ? 'continueReading' : 'beginReading')}
              onPress={() => router.navigate(getReaderHref({ textId: outline.id }))}
              style={styles.mainAction}
            />
          </ActionBar>
        </>
      }
    >
      <ChapterListHero
        outline={outline}
        gradient={gradient}
        readVerseCount={countReadVerses(outline.chapters, progressRows)}
      />
      <View>
        {outline.chapters.map((chapter) => (
          <ChapterRow
            key={chapter.number}
            outline={outline}
            chapter={chapter}
            readVerseCount={countReadVerses([chapter], progressRows)}
            currentVerse={position?.chapter === chapter.number ? position.verse : undefined}
          />
        ))}
      </View>
      <AboutText text={outline} />
    </HeroScreen>
  );
}

export function ChapterListScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const outlineQuery = useTextOutline(id);
  const outline = outlineQuery.data;
  if (!outline) return <PendingTextScreen textId={id} query={outlineQuery} />;
  if (outline.chapters.length === 1) return <Redirect href={getReaderHref({ textId: id })} />;
  return <ChapterList outline={outline} />;
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
