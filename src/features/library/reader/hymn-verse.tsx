import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { getVerseMeaning, MeaningText, WordTiles } from '@/scripture';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';

import { BookmarkToggle, VerseLines, VerseOptionsButton, VersePanel } from './verse-parts';
import type { VerseRowProps } from './verse-row-props';

/** A verse that is sung or chanted. It is compact, so that the next one is in view. */
export const HymnVerse = memo(function HymnVerse(row: VerseRowProps) {
  const { verse, display } = row;
  return (
    <View style={styles.verse}>
      <VersePanel row={row}>
        <View style={styles.heading}>
          <View style={styles.bookmark}>{row.bookmark && <BookmarkToggle row={row} />}</View>
          <AppText
            role="heading"
            variant="label"
            color="textGold"
            align="center"
            style={styles.title}
          >
            {row.name}
          </AppText>
          <VerseOptionsButton row={row} />
        </View>
        <VerseLines row={row} />
        {display.isMeaningShown && (
          <MeaningText
            meaning={getVerseMeaning(verse, display.translation?.id)}
            color={display.isTransliterationShown ? 'textPrimary' : 'textSecondary'}
            align="center"
            style={styles.meaning}
          />
        )}
      </VersePanel>
      {display.isWordByWordShown && verse.words.length > 0 && <WordTiles words={verse.words} />}
    </View>
  );
});

const styles = StyleSheet.create({
  verse: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
  },
  bookmark: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  meaning: { paddingHorizontal: spacing.xs },
});
