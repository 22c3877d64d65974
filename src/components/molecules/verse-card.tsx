import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { Card } from '../atoms/card';

/** A card with the ruled margins of a manuscript. */
export function VerseCard({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card {...viewProps} style={[styles.card, style]}>
      <View style={[styles.margin, styles.leftMargin]} />
      <View style={[styles.margin, styles.rightMargin]} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.verse,
  },
  margin: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.accent,
    opacity: 0.5,
  },
  leftMargin: { left: 9 },
  rightMargin: { right: 9 },
}));
