import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

interface CardProps extends ViewProps {
  /** For a card that lies over a hero. */
  isRaised?: boolean;
}

export function Card({ isRaised = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isRaised && styles.raisedCard, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function RowGroup({ children, style, ...cardProps }: CardProps) {
  const styles = useStyles();
  return (
    // A collapsable view loses its children, and with them the effect of its role.
    <Card
      collapsable={cardProps.role === undefined}
      {...cardProps}
      style={[styles.rowGroup, style]}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  raisedCard: { boxShadow: shadows.raised },
  rowGroup: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
