import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/styles/theme-context';

import { clampDayIndex } from './chart-scale';

export const PLOT_HEIGHT = 108;

const BAR_WIDTH_FRACTION = 0.68;
const MIN_BAR_HEIGHT = 4;
/** A drag selects only once it is clearly horizontal, so that the list still scrolls. */
const DRAG_ACTIVATION_OFFSET = 10;

interface ChartBarsProps {
  counts: number[];
  axisMax: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** A bar is too narrow to be a target, so a tap or a drag anywhere selects the nearest one. */
export function ChartBars({ counts, axisMax, selectedIndex, onSelect }: ChartBarsProps) {
  const { colors, gradients, isDark } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const slotWidth = width / counts.length;
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;

  const selectBar = ({ x }: { x: number }) => onSelect(clampDayIndex(Math.floor(x / slotWidth)));
  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onEnd(selectBar),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET])
      .onUpdate(selectBar),
  );

  function getFill(count: number, index: number) {
    if (index === selectedIndex) return isDark ? colors.textPrimary : colors.warning;
    return count > 0 ? `url(#${gradientId})` : colors.border;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <Svg width={width} height={PLOT_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={gradients.primary[0]} />
                <Stop offset={1} stopColor={gradients.primary[1]} />
              </LinearGradient>
            </Defs>
            {[0.5, PLOT_HEIGHT / 2].map((y) => (
              <Line
                key={y}
                x1={0}
                y1={y}
                x2={width}
                y2={y}
                stroke={colors.border}
                strokeDasharray="3 3"
              />
            ))}
            {counts.map((count, index) => {
              const height = Math.max(MIN_BAR_HEIGHT, (count / axisMax) * PLOT_HEIGHT);
              return (
                <Rect
                  key={index}
                  x={index * slotWidth + (slotWidth - barWidth) / 2}
                  y={PLOT_HEIGHT - height}
                  width={barWidth}
                  height={height}
                  rx={3}
                  fill={getFill(count, index)}
                />
              );
            })}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
