import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextChapter, TextOutline } from '@/catalog';
import { ActionButton, FilterChip, OptionsSheet } from '@/components';
import { listVerseReferences } from '@/scripture';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { useVerseLabels } from '../use-verse-labels';

interface ContentsSheetProps {
  outline: TextOutline;
  chapter: TextChapter;
  currentIndex: number;
  onSelect(verseIndex: number): void;
  onClose(): void;
}

/** A chip per verse. The chapter's main kind of verse is shown by its number alone. */
export function ContentsSheet({
  outline,
  chapter,
  currentIndex,
  onSelect,
  onClose,
}: ContentsSheetProps) {
  const { t } = useTranslation('library');
  const names = useVerseLabels().listVerseNames(chapter, 1);
  // Fits two digits, so that the chips form columns.
  const chipStyle = { minWidth: useIsLargeText() ? 72 : 51 };

  function openChapterList() {
    onClose();
    router.dismissTo(`/text/${outline.id}`);
  }

  return (
    <OptionsSheet isOpen onClose={onClose} title={t('contents.title')}>
      {outline.chapters.length > 1 && (
        <ActionButton
          variant="tonal"
          isCompact
          icon="list"
          label={t('allChapters')}
          onPress={openChapterList}
        />
      )}
      <View style={styles.grid}>
        {listVerseReferences(chapter, 1).map(({ number, kindCount }, verseIndex) => {
          const name = names[verseIndex] ?? '';
          const isMainKind = kindCount > chapter.verses.length / 2;
          return (
            <FilterChip
              key={verseIndex}
              role="button"
              aria-label={name}
              label={isMainKind && number !== null ? number : name}
              isSelected={verseIndex === currentIndex}
              onPress={() => onSelect(verseIndex)}
              style={chipStyle}
            />
          );
        })}
      </View>
    </OptionsSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
