import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components';
import { getVerseMeaning, MeaningText } from '@/scripture';
import { spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { WhileCurrent } from './verse-parts';
import type { VerseRowProps } from './verse-row-props';

/** A paragraph of a katha, in the user's language, with no number and no card. */
export const ProseParagraph = memo(function ProseParagraph(row: VerseRowProps) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('verse.options', { name: row.name })}
      onPress={() => row.onOpen(row.verseIndex)}
      style={styles.paragraph}
    >
      <WhileCurrent row={row}>
        <View style={styles.marginRule} />
      </WhileCurrent>
      <MeaningText meaning={getVerseMeaning(row.verse)} variant="translation" />
      {row.bookmark && (
        <View style={styles.bookmark}>
          <Icon name="bookmark" size={16} color="textAccent" />
        </View>
      )}
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  paragraph: { paddingTop: spacing.gutter, paddingHorizontal: spacing.xl },
  marginRule: {
    position: 'absolute',
    top: spacing.xl,
    bottom: 0,
    left: 9,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.accent,
    opacity: 0.5,
  },
  bookmark: { position: 'absolute', top: spacing.xl, right: spacing.xs },
}));
