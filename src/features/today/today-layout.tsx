import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useToday } from '@/almanac';
import { Screen, useScrollThreshold, useTabPressScroll } from '@/components';
import { spacing } from '@/styles/theme';

import { HeaderControls, PinnedControls, TITLE_ROW_HEIGHT } from './header-controls';
import { RahuKaalCountdown } from './rahu-kaal-countdown';
import { SkyHeader } from './sky-header';
import { getSkyPhase } from './sky-phase';

/** The sky header above a scrolling column of sections. */
export function TodayLayout({ children }: PropsWithChildren) {
  const today = useToday();
  const skyPhase = getSkyPhase(today);
  const { isPastThreshold: isPinned, scrollProps } = useScrollThreshold(TITLE_ROW_HEIGHT);
  const scrollViewRef = useRef<ScrollView>(null);
  useTabPressScroll(scrollViewRef);

  return (
    <Screen isFullBleed hasDarkHeader={skyPhase === 'night' && !isPinned}>
      <ScrollView ref={scrollViewRef} {...scrollProps}>
        <SkyHeader today={today} skyPhase={skyPhase}>
          <HeaderControls isCovered={isPinned} />
          <RahuKaalCountdown today={today} />
        </SkyHeader>
        <View style={styles.sections}>{children}</View>
      </ScrollView>
      {isPinned && <PinnedControls />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, padding: spacing.gutter, paddingTop: 10 },
});
