import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components';
import { countMalas } from '@/practice/mala';
import { spacing } from '@/styles/theme';

import { Mala } from '../mala/mala';
import { MALA_CENTER, MALA_SIZE } from '../mala/mala-geometry';
import { ActiveDuration } from './active-duration';
import { CountReadout } from './count-readout';
import { selectTotalCount, type JaapCounter } from './jaap-counter';

/** A larger mala would blur, since Android scales the bitmap of each Svg. */
const MAX_SCALE = 1.15;
/** The height beside the tassel, in mala units. Figures that need more extend upwards. */
const FIGURE_ROW_HEIGHT = 104;
const MAX_FIGURE_SCALE = 1.35;

function Figure({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View style={styles.figure}>
      <AppText variant="heading" align="center" maxScale={MAX_FIGURE_SCALE}>
        {children}
      </AppText>
      <AppText
        variant="bodySmall"
        color="textSecondary"
        align="center"
        maxScale={MAX_FIGURE_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

/** The mala at the largest size that fits, with the count inside it and two figures below. */
export function CounterMala({ counter }: { counter: JaapCounter }) {
  const { t } = useTranslation('jaap', { keyPrefix: 'counter' });
  const totalCount = useStore(counter.store, selectTotalCount);
  const goal = useStore(counter.store, (state) => state.session.goal);
  const isPaused = useStore(counter.store, (state) => state.isPaused);
  const [scale, setScale] = useState(1);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height === 0) return;
    setScale(Math.min(MAX_SCALE, layout.width / MALA_SIZE.width, layout.height / MALA_SIZE.height));
  }

  const readoutOffset = (MALA_CENTER.y - MALA_SIZE.height / 2) * scale;

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[styles.layer, { opacity: isPaused ? 0.5 : 1, transform: [{ scale }] }]}>
        <Mala totalCount={totalCount} isGoalReached={totalCount >= goal} />
      </View>
      <View style={[styles.layer, { transform: [{ translateY: readoutOffset }] }]}>
        <CountReadout totalCount={totalCount} goal={goal} isPaused={isPaused} scale={scale} />
      </View>
      <View style={[styles.layer, styles.figureLayer, { height: MALA_SIZE.height * scale }]}>
        <View style={[styles.figures, { minHeight: FIGURE_ROW_HEIGHT * scale }]}>
          <Figure caption={t('malas')}>{countMalas(totalCount)}</Figure>
          <Figure caption={t('time')}>
            <ActiveDuration counter={counter} />
          </Figure>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  figureLayer: { width: '100%', maxWidth: 460, justifyContent: 'flex-end' },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 100 },
  figure: { flex: 1 },
  caption: { marginTop: -spacing.xs },
});
