import { memo } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import MeruSvg from '@assets/art/mala-meru.svg';
import { Glow, Mandala } from '@/components';
import { BEADS_PER_MALA } from '@/practice/mala';
import { radii } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

import { BeadLayer } from './bead-layer';
import { CurrentBead } from './current-bead';
import {
  BEAD_POSITIONS,
  DISC_DIAMETER,
  getCountedBeadCount,
  MALA_CENTER,
  MALA_SIZE,
  MERU_CENTER,
  MERU_FRAME,
} from './mala-geometry';

const BEADS_PER_SEGMENT = 3;
const SEGMENTS = Array.from({ length: BEADS_PER_MALA / BEADS_PER_SEGMENT }, (_, index) =>
  BEAD_POSITIONS.slice(index * BEADS_PER_SEGMENT, (index + 1) * BEADS_PER_SEGMENT),
);
const GLOW_ANIMATION = FadeIn.duration(600).reduceMotion(ReduceMotion.Never);

const Backdrop = memo(function Backdrop({ isGoalReached }: { isGoalReached: boolean }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const glowOpacity = isDark ? 0.22 : 0.5;
  return (
    <View style={styles.backdrop}>
      <Glow size={500} opacity={glowOpacity} />
      {isGoalReached && (
        <Animated.View entering={GLOW_ANIMATION} style={styles.anchor}>
          <Glow size={440} opacity={glowOpacity} />
        </Animated.View>
      )}
      <Mandala size={262} opacity={isDark ? 0.25 : 0.5} />
      <View style={styles.disc} />
    </View>
  );
});

const Meru = memo(function Meru({ isGlowing }: { isGlowing: boolean }) {
  const styles = useStyles();
  return (
    <>
      {isGlowing && (
        <Animated.View entering={GLOW_ANIMATION} style={[styles.anchor, styles.meruAnchor]}>
          <Glow size={120} opacity={1} />
        </Animated.View>
      )}
      <View style={styles.meru}>
        <MeruSvg width={MERU_FRAME.width} height={MERU_FRAME.height} />
      </View>
    </>
  );
});

/**
 * react-native-svg redraws a whole Svg when one child changes. So the 108 pending beads are drawn
 * once, and the counted beads cover them in segments, of which one count changes only one.
 */
export function Mala({
  totalCount,
  isGoalReached,
}: {
  totalCount: number;
  isGoalReached: boolean;
}) {
  const { isDark } = useTheme();
  const beadCount = getCountedBeadCount(totalCount);
  const isComplete = beadCount === BEADS_PER_MALA;
  const currentPosition = BEAD_POSITIONS[beadCount - 1];
  return (
    <View style={MALA_SIZE}>
      <Backdrop isGoalReached={isGoalReached} />
      <BeadLayer positions={BEAD_POSITIONS} palette={isDark ? 'pendingOnDark' : 'pending'} />
      {SEGMENTS.slice(0, Math.ceil(beadCount / BEADS_PER_SEGMENT)).map((positions, index) => (
        <BeadLayer
          key={index}
          positions={positions}
          visibleCount={Math.min(BEADS_PER_SEGMENT, beadCount - index * BEADS_PER_SEGMENT)}
          palette="counted"
        />
      ))}
      <Meru isGlowing={isComplete} />
      {currentPosition && !isComplete && <CurrentBead position={currentPosition} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  backdrop: { height: 2 * MALA_CENTER.y, alignItems: 'center', justifyContent: 'center' },
  anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  meruAnchor: { left: MERU_CENTER.x, top: MERU_CENTER.y },
  meru: { position: 'absolute', ...MERU_FRAME },
}));
