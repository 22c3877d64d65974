import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, VerseCard } from '@/components';
import { OriginalLines, TransliterationLines, useRecitedLineIndex } from '@/scripture';
import { spacing } from '@/styles/theme';

import type { VerseRowProps } from './verse-row-props';

type PartProps = PropsWithChildren<{ row: VerseRowProps }>;

/** `children` must not affect the layout, or scrolling would move the verses. */
export function WhileCurrent({ row: { scroller, verseIndex }, children }: PartProps) {
  return useStore(scroller.store, (state) => state.currentIndex === verseIndex) ? children : null;
}

/** Opens the verse's sheet, and has the manuscript card behind it while the verse is current. */
export function VersePanel({ row, children }: PartProps) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => row.onOpen(row.verseIndex)}
      style={styles.panel}
    >
      <WhileCurrent row={row}>
        <VerseCard style={StyleSheet.absoluteFill} />
      </WhileCurrent>
      {children}
    </Pressable>
  );
}

/** The original and its transliteration, with `children` between them. */
export function VerseLines({ row: { verse, display }, children }: PartProps) {
  const recitedLineIndex = useRecitedLineIndex(verse);
  return (
    <View style={styles.lines}>
      <OriginalLines passage={verse} recitedLineIndex={recitedLineIndex} />
      {display.isTransliterationShown && (
        <>
          {children}
          <TransliterationLines passage={verse} recitedLineIndex={recitedLineIndex} />
        </>
      )}
    </View>
  );
}

export function BookmarkToggle({
  row: { name, verseIndex, bookmark, onToggleBookmark },
}: PartProps) {
  const { t } = useTranslation('library');
  return (
    <IconButton
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      color={bookmark ? 'textAccent' : 'textSecondary'}
      label={t(bookmark ? 'verse.removeBookmark' : 'verse.addBookmark', { name })}
      onPress={() => onToggleBookmark(verseIndex, bookmark)}
    />
  );
}

export function VerseOptionsButton({ row: { name, verseIndex, onOpen } }: PartProps) {
  const { t } = useTranslation('library');
  return (
    <IconButton
      icon="ellipsis-horizontal"
      color="textSecondary"
      label={t('verse.options', { name })}
      onPress={() => onOpen(verseIndex)}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
  lines: { gap: spacing.xs },
});
