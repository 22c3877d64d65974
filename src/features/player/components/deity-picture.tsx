import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeityLookup } from '@/catalog';
import { ArchFrame, Mandala } from '@/components';

const SIZE_RANGE = { min: 130, max: 260 };

/** Fills the height that a short step leaves free, and never makes the step scroll. */
export function DeityPicture({ deityId }: { deityId: string }) {
  const { emblemId } = useDeityLookup()(deityId);
  const [freeHeight, setFreeHeight] = useState(0);
  const size = Math.min(freeHeight, SIZE_RANGE.max);
  return (
    <View
      onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      style={styles.container}
    >
      {size >= SIZE_RANGE.min && (
        <View style={styles.picture}>
          <Mandala size={size} />
          <ArchFrame artId={emblemId} width={size * 0.56} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  picture: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
