import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextOutline } from '@/catalog';
import { ActionButton, AppText, Artwork } from '@/components';
import type { VersePosition } from '@/database/reading-progress-repository';
import { useLanguage } from '@/locales/use-language';
import { spacing } from '@/styles/theme';

import { AboutText } from '../about-text';
import { countVerses, findNextChapter } from '../progress/reading-position';

interface ChapterFooterProps {
  outline: TextOutline;
  chapterNumber: number;
  onNavigate(position: VersePosition): void;
}

function ChapterEnding({ outline, chapterNumber, onNavigate }: ChapterFooterProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const nextChapter = findNextChapter(outline, chapterNumber);
  const openChapter = (chapter: number) => onNavigate({ textId: outline.id, chapter, verse: 1 });
  return (
    <>
      <View style={styles.colophon}>
        <Artwork artId="diya" size={56} />
        <AppText variant="translation" color="textGold" align="center">
          {nextChapter
            ? t('ending.chapter', { number: chapterNumber })
            : t('ending.text', { title: outline.title[language] })}
        </AppText>
      </View>
      {nextChapter ? (
        <ActionButton
          label={t('ending.nextChapter')}
          trailingIcon="arrow-forward"
          onPress={() => openChapter(nextChapter.number)}
        />
      ) : (
        <ActionButton
          variant="tonal"
          icon="refresh"
          label={t('readAgain')}
          onPress={() => openChapter(1)}
        />
      )}
    </>
  );
}

export function ChapterFooter(props: ChapterFooterProps) {
  const { outline, chapterNumber } = props;
  return (
    <View style={styles.footer}>
      {countVerses(outline.chapters) > 1 && <ChapterEnding {...props} />}
      {!findNextChapter(outline, chapterNumber) && <AboutText text={outline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.gutter },
  colophon: { alignItems: 'center' },
});
