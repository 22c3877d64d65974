import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/styles/theme-context';

/** The steps of the R2 low-discrepancy sequence, which scatters points without clusters. */
const SEQUENCE_STEP = { x: 0.7549, y: 0.5698 };

function getPercentage(starIndex: number, step: number): string {
  // The sine term breaks up the rows that the bare sequence forms.
  return `${((starIndex * step + 1 + Math.sin(starIndex ** 2 * step) / 12) % 1) * 100}%`;
}

/** Fills its parent. */
export const StarField = memo(function StarField({ starCount }: { starCount: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.field}>
      <Svg width="100%" height="100%">
        {Array.from({ length: starCount }, (_, starIndex) => (
          <Circle
            key={starIndex}
            cx={getPercentage(starIndex, SEQUENCE_STEP.x)}
            cy={getPercentage(starIndex, SEQUENCE_STEP.y)}
            r={starIndex % 7 === 3 ? 1.2 : 0.7}
            fill={colors.onHero}
            opacity={0.25 + (starIndex % 5) / 10}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  field: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
