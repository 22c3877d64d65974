import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import type { Observance } from './observances';

const FULL_MOON_COLOR = '#FFDF8A';
const NEW_MOON_COLOR = '#342B57';

interface ObservanceMarkProps {
  type: Observance['type'];
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function ObservanceMark({ type, size, style }: ObservanceMarkProps) {
  return <View style={[{ width: size, height: size }, useStyles()[type], style]} />;
}

const useStyles = createThemedStyles(({ colors }) => {
  const moon = { borderRadius: radii.full, borderWidth: 1, borderColor: colors.borderStrong };
  return {
    festival: { backgroundColor: colors.accent, transform: [{ rotate: '45deg' }, { scale: 0.6 }] },
    ekadashi: {
      borderRadius: 3,
      borderWidth: 1,
      borderColor: colors.success,
      backgroundColor: colors.successSurface,
    },
    purnima: { ...moon, backgroundColor: FULL_MOON_COLOR },
    amavasya: { ...moon, backgroundColor: NEW_MOON_COLOR },
  };
});
