import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { calculateMoonElongationDeg } from '@/panchang';

const LIT_COLOR = '#FFEBB5';
const SHADOW_COLOR = '#342B57';
const RIM_COLOR = '#5C5183';
const CRATER_COLOR = '#8C7A6B';

const RADIUS = 50;
const CRATERS = [
  { cx: -18, cy: -22, r: 11 },
  { cx: 13, cy: -20, r: 8 },
  { cx: 25, cy: -2, r: 9 },
  { cx: -33, cy: 3, r: 8 },
  { cx: -14, cy: 19, r: 7 },
  { cx: 15, cy: 30, r: 4 },
];

export function calculateMoonPhase(instantMs: number) {
  const elongationDeg = calculateMoonElongationDeg(instantMs);
  return {
    litFraction: (1 - Math.cos((elongationDeg * Math.PI) / 180)) / 2,
    isWaxing: elongationDeg < 180,
  };
}

/** A half disc on the lit side, joined to the half ellipse of the terminator. */
function createLitPath(litFraction: number, isWaxing: boolean): string {
  const terminatorRadius = (RADIUS * Math.abs(1 - 2 * litFraction)).toFixed(1);
  const isGibbous = litFraction > 1 / 2;
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${Number(isWaxing === isGibbous)} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${limb}${terminator}Z`;
}

export function MoonPhase({ instantMs, size }: { instantMs: number; size: number }) {
  const { litFraction, isWaxing } = calculateMoonPhase(instantMs);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-51 -51 102 102">
        <Circle r={RADIUS} fill={SHADOW_COLOR} />
        <Path d={createLitPath(litFraction, isWaxing)} fill={LIT_COLOR} />
        {CRATERS.map((crater) => (
          <Circle key={crater.cx} {...crater} fill={CRATER_COLOR} opacity={0.13} />
        ))}
        <Circle r={RADIUS} fill="none" stroke={RIM_COLOR} strokeWidth={RADIUS / size} />
      </Svg>
    </View>
  );
}
