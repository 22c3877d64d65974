import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Mantra } from '@/catalog';
import { hideToast, Screen } from '@/components';
import { usePracticeMode } from '@/services/use-practice-mode';
import { darkTheme } from '@/styles/theme';
import { ThemeContext, useTheme } from '@/styles/theme-context';

import { CounterFooter } from './counter-footer';
import { CounterHeader } from './counter-header';
import { CounterMala } from './counter-mala';
import { CounterMantra } from './counter-mantra';
import { CountingSurface } from './counting-surface';
import { ExitGuard } from './exit-guard';
import type { CounterOptions } from './jaap-counter';
import { LockOverlay } from './lock-overlay';
import { SaveFailureBanner } from './save-failure-banner';
import { useChant } from './use-chant';
import { useJaapCounter } from './use-jaap-counter';

/** Shared by the controls, the goal panel and the locked state, so the mala keeps its size. */
const FOOTER_HEIGHT = 164;

interface CounterViewProps extends Pick<CounterOptions, 'lastSession' | 'requestedGoal'> {
  mantra: Mantra;
}

/** Does not subscribe to the count: only the components that show it render on a tap. */
export function CounterView({ mantra, lastSession, requestedGoal }: CounterViewProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [isLocked, setIsLocked] = useState(false);
  // A toast would cover the controls, or take taps from the locked screen.
  useEffect(hideToast, [isLocked]);
  const counter = useJaapCounter({ mantraId: mantra.id, lastSession, requestedGoal });
  const { isChanting, toggleChant } = useChant(counter, mantra, isLocked);
  const hasSaveFailed = useStore(counter.store, (state) => state.hasSaveFailed);
  usePracticeMode();

  function lockScreen() {
    counter.setPaused(false);
    setIsLocked(true);
  }

  return (
    <ThemeContext value={isLocked ? darkTheme : theme}>
      <Screen>
        <View aria-hidden={isLocked} style={[styles.fill, isLocked && styles.inert]}>
          <CounterHeader mantra={mantra} isLocked={isLocked} onLock={lockScreen} />
          <CountingSurface counter={counter} gestureTestId="counting-area" style={styles.fill}>
            <CounterMantra mantra={mantra} />
            <CounterMala counter={counter} />
          </CountingSurface>
          <View style={{ minHeight: FOOTER_HEIGHT + insets.bottom }}>
            {!isLocked && (
              <CounterFooter counter={counter} isChanting={isChanting} onChantPress={toggleChant} />
            )}
          </View>
        </View>
        {isLocked && <LockOverlay counter={counter} onUnlock={() => setIsLocked(false)} />}
        {hasSaveFailed && <SaveFailureBanner />}
        <ExitGuard counter={counter} isLocked={isLocked} />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
