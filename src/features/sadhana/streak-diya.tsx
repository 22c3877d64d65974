import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const COLORS = {
  bowl: '#EDBE48',
  beading: '#8A5A12',
  flame: '#FF9F2E',
  core: '#FFF3C4',
  unlit: '#E0A99B',
};
const BOWL_PATH = 'M3 27H33C32 35 26 40 18 40S4 35 3 27Z';

export const StreakDiya = memo(function StreakDiya({ isLit }: { isLit: boolean }) {
  return (
    <Svg width={36} height={42}>
      {isLit ? (
        <>
          <Circle cx={18} cy={16} r={15} fill={COLORS.flame} fillOpacity={0.2} />
          <Path
            d="M18 4C21 10 24.5 14 24.5 18.5A6.5 6.5 0 0 1 11.5 18.5C11.5 14 15 10 18 4Z"
            fill={COLORS.flame}
          />
          <Path
            d="M18 13C19.5 16 21 18 21 20.5A3 3 0 0 1 15 20.5C15 18 16.5 16 18 13Z"
            fill={COLORS.core}
          />
          <Path d={BOWL_PATH} fill={COLORS.bowl} />
          <Path d="M7 31H29" stroke={COLORS.beading} strokeDasharray="2 2" />
        </>
      ) : (
        <Path d={BOWL_PATH} fill="none" stroke={COLORS.unlit} strokeWidth={1.2} />
      )}
    </Svg>
  );
});
