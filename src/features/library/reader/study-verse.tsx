import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Divider, Icon, OrnamentDivider } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { getVerseMeaning, MeaningText, WordTiles } from '@/scripture';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';

import {
  BookmarkToggle,
  VerseLines,
  VerseOptionsButton,
  VersePanel,
  WhileCurrent,
} from './verse-parts';
import type { VerseRowProps } from './verse-row-props';

/** A verse of the Gita: a heading, the verse, and then its meaning and its words as sections. */
export const StudyVerse = memo(function StudyVerse(row: VerseRowProps) {
  const { t } = useTranslation(['library', 'scripture']);
  const language = useLanguage();
  const { verse, display } = row;
  const translationName = display.translation?.name[language];

  return (
    <View style={styles.verse}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {row.name}
        </AppText>
        <BookmarkToggle row={row} />
        <VerseOptionsButton row={row} />
      </View>
      <VersePanel row={row}>
        <VerseLines row={row}>
          <View style={styles.ornament}>
            <WhileCurrent row={row}>
              <OrnamentDivider />
            </WhileCurrent>
          </View>
        </VerseLines>
      </VersePanel>
      {display.isMeaningShown && (
        <>
          <View style={styles.sectionHeader}>
            <AppText variant="label" color="textSecondary" style={styles.title}>
              {t('scripture:meaning')}
            </AppText>
            {translationName !== undefined && (
              <AppPressable
                aria-label={`${t('options.translation')}: ${translationName}`}
                onPress={() => row.onOpen(row.verseIndex)}
                style={styles.translationButton}
              >
                <AppText variant="label" color="textAccent">
                  {translationName}
                </AppText>
                <Icon name="chevron-down" size={16} color="textAccent" />
              </AppPressable>
            )}
          </View>
          <MeaningText
            meaning={getVerseMeaning(verse, display.translation?.id)}
            variant="translation"
          />
        </>
      )}
      {display.isWordByWordShown && verse.words.length > 0 && (
        <>
          <AppText variant="label" color="textSecondary" style={styles.wordsLabel}>
            {t('scripture:wordByWord')}
          </AppText>
          <WordTiles words={verse.words} />
        </>
      )}
      <View style={styles.separator}>
        <Divider />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  verse: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
  ornament: { height: 12 },
  sectionHeader: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
  },
  translationButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
  },
  wordsLabel: { marginTop: spacing.lg, marginBottom: spacing.sm },
  separator: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
