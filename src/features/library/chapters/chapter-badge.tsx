import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components';
import { useTheme } from '@/styles/theme-context';

export type ChapterStatus = 'unread' | 'current' | 'read';

const SIZE = 44;
const PETAL_COUNT = 12;
const INNER_RADIUS = 19;
const PETAL_RADIUS = 6;

const ROSETTE_PATH = Array.from({ length: PETAL_COUNT + 1 }, (_, pointIndex) => {
  const angle = (2 * Math.PI * pointIndex) / PETAL_COUNT;
  const [x, y] = [Math.sin(angle), Math.cos(angle)].map((ratio) =>
    (SIZE / 2 + INNER_RADIUS * ratio).toFixed(2),
  );
  return pointIndex === 0 ? `M${x} ${y}` : `A${PETAL_RADIUS} ${PETAL_RADIUS} 0 0 0 ${x} ${y}`;
}).join('');

const STATUS_COLORS = {
  unread: { fill: 'surface', stroke: 'hairline', text: 'textPrimary' },
  current: { fill: 'accent', stroke: 'accent', text: 'onAccent' },
  read: { fill: 'successSurface', stroke: 'success', text: 'textPrimary' },
} as const;

export function ChapterBadge({ number, status }: { number: number; status: ChapterStatus }) {
  const { colors } = useTheme();
  const { fill, stroke, text } = STATUS_COLORS[status];
  return (
    <View aria-hidden style={styles.badge}>
      <Svg width={SIZE} height={SIZE} style={styles.rosette}>
        <Path d={ROSETTE_PATH} fill={colors[fill]} stroke={colors[stroke]} />
      </Svg>
      <AppText variant="bodyStrong" color={text} maxScale={1.3}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  rosette: { position: 'absolute' },
});
