import { memo } from 'react';
import { View } from 'react-native';

import type { Word } from '@/catalog/types';
import { AppText } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

/** Each tile is a single native text view, since a Gita chapter has over a thousand words. */
export const WordTiles = memo(function WordTiles({ words }: { words: Word[] }) {
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {words.map(({ word, meaning }, wordIndex) => (
        <AppText key={wordIndex} variant="bodyStrong" align="center" style={styles.tile}>
          {`${word}\n`}
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {meaning[language]}
          </AppText>
        </AppText>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.verse,
    backgroundColor: colors.surfaceMuted,
  },
}));
