import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ARTWORK, isEmblem, type ArtId } from '@/styles/artwork';
import { useTheme } from '@/styles/theme-context';

import { Artwork } from './artwork';
import { Glow } from './ornaments';

const ARCH_PATH =
  'M0 110V48C0 41 4 36 10 35C10 26 16 19 26 19C29 10 41 9 50 0C59 9 71 10 74 19C84 19 90 26 90 35C96 36 100 41 100 48V110Q100 118 92 118H8Q0 118 0 110Z';

interface ArchFrameProps {
  artId: ArtId;
  width: number;
  /** Overrides the artwork's own tint. */
  tint?: string;
}

/** A cusped temple arch. A deity's emblem sits on its dark tint in both themes. */
export const ArchFrame = memo(function ArchFrame({ artId, width, tint }: ArchFrameProps) {
  const { colors, isDark } = useTheme();
  const { lightTint, darkTint } = ARTWORK[artId];
  const hasDarkTint = isDark || isEmblem(artId);
  const height = width * 1.18;
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox="-0.5 -0.5 101 119">
        <Path
          d={ARCH_PATH}
          fill={tint ?? (hasDarkTint ? darkTint : lightTint)}
          stroke={colors.hairline}
          strokeWidth={hasDarkTint ? 0 : 0.6}
        />
        <Path
          d={ARCH_PATH}
          fill="none"
          stroke={colors.hairline}
          strokeWidth={0.7}
          transform="translate(4 5.4) scale(0.92)"
        />
      </Svg>
      <View style={[styles.content, { height: width, bottom: width * 0.01 }]}>
        {hasDarkTint && <Glow size={width * 0.92} />}
        <Artwork artId={artId} size={width * 0.82} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});
