import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import MeruSvg from '@assets/art/mala-meru.svg';
import { AppText } from '@/components';

import { formatCirclePath } from './bead-paths';
import { BEAD_POSITIONS, MALA_CENTER, MALA_SIZE, MERU_FRAME } from './mala-geometry';

const SCALE = 0.3;
const BEAD_COLORS = { body: '#D9661E', edge: '#6E2208', highlight: '#FBB565' };
const BODY_PATH = BEAD_POSITIONS.map(({ x, y }) => formatCirclePath(x, y, 9.5)).join('');
const HIGHLIGHT_PATH = BEAD_POSITIONS.map(({ x, y }) => formatCirclePath(x - 2, y - 2, 4)).join('');

/** A small, simplified mala around `label`. */
export const MalaPicture = memo(function MalaPicture({ label }: { label: number }) {
  const { width, height } = MALA_SIZE;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={width * SCALE} height={height * SCALE} viewBox={`0 0 ${width} ${height}`}>
        <Path d={BODY_PATH} fill={BEAD_COLORS.body} stroke={BEAD_COLORS.edge} strokeWidth={2} />
        <Path d={HIGHLIGHT_PATH} fill={BEAD_COLORS.highlight} fillOpacity={0.7} />
      </Svg>
      <View style={styles.meru}>
        <MeruSvg width={MERU_FRAME.width * SCALE} height={MERU_FRAME.height * SCALE} />
      </View>
      <View style={styles.label}>
        <AppText variant="heading" color="onHero" align="center" maxScale={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  meru: { position: 'absolute', left: MERU_FRAME.left * SCALE, top: MERU_FRAME.top * SCALE },
  label: {
    position: 'absolute',
    width: '100%',
    height: 2 * MALA_CENTER.y * SCALE,
    justifyContent: 'center',
  },
});
