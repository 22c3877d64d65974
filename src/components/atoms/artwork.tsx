import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK, type ArtId } from '@/styles/artwork';
import { radii } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

export const Artwork = memo(function Artwork({ artId, size }: { artId: ArtId; size: number }) {
  const { Svg } = ARTWORK[artId];
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={size} height={size} />
    </View>
  );
});

export function Thumbnail({ artId, size = 48 }: { artId: ArtId; size?: number }) {
  const { lightTint, darkTint } = ARTWORK[artId];
  const backgroundColor = useTheme().isDark ? darkTint : lightTint;
  return (
    <View style={[styles.thumbnail, { width: size, height: size, backgroundColor }]}>
      <Artwork artId={artId} size={size * 0.88} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { pointerEvents: 'none' },
  thumbnail: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
