import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Stop, Use } from 'react-native-svg';

import { DOT_PATH, GROOVE_PATH, OUTLINE_PATH } from './bead-paths';
import { calculateBeadFrame, type BeadPosition } from './mala-geometry';

const BEAD_PALETTES = {
  pending: { highlight: '#9C5C38', body: '#66301A', edge: '#3A150A', groove: '#240B04' },
  pendingOnDark: { highlight: '#A06E4E', body: '#6C3F2A', edge: '#3E2016', groove: '#240B04' },
  counted: { highlight: '#FBB565', body: '#D9661E', edge: '#8C2C0A', groove: '#5E1B05' },
};

type PaletteName = keyof typeof BEAD_PALETTES;

const BeadDefinition = memo(function BeadDefinition(props: { id: string; palette: PaletteName }) {
  const { highlight, body, edge, groove } = BEAD_PALETTES[props.palette];
  const gradientId = `${props.id}-fill`;
  return (
    <Defs>
      <RadialGradient id={gradientId} cx="42%" cy="40%" r="62%">
        <Stop offset={0} stopColor={highlight} />
        <Stop offset={0.55} stopColor={body} />
        <Stop offset={1} stopColor={edge} />
      </RadialGradient>
      <G id={props.id}>
        <Path d={OUTLINE_PATH} fill={`url(#${gradientId})`} />
        <Path d={DOT_PATH} fill={groove} fillOpacity={0.5} transform="translate(0.45 0.5)" />
        <Path d={DOT_PATH} fill={highlight} fillOpacity={0.75} />
        <Path d={GROOVE_PATH} fill="none" stroke={groove} strokeOpacity={0.75} strokeWidth={0.75} />
      </G>
    </Defs>
  );
});

interface BeadLayerProps {
  /** Determines the layer's frame. */
  positions: readonly BeadPosition[];
  /** Draws only the first of `positions`. */
  visibleCount?: number;
  palette: PaletteName;
}

/** An absolutely positioned Svg that is only as large as its beads. Any change redraws all of it. */
export const BeadLayer = memo(function BeadLayer({
  positions,
  visibleCount,
  palette,
}: BeadLayerProps) {
  const beadId = useId();
  const { left, top, width, height } = calculateBeadFrame(positions);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.layer, { left, top }]}
    >
      <BeadDefinition id={beadId} palette={palette} />
      {positions.slice(0, visibleCount).map(({ x, y, angleDeg }, index) => (
        <Use
          key={index}
          href={`#${beadId}`}
          transform={`translate(${x} ${y}) rotate(${angleDeg})`}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
