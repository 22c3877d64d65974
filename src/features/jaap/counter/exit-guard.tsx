import { Stack, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmationSheet, navigateBack, showToast } from '@/components';

import { selectTotalCount, type JaapCounter } from './jaap-counter';

/** On iOS a counting swipe to the right would otherwise start the back gesture. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** Blocks leaving while locked, asks before unsaved counts are lost, and leaves after Finish. */
export function ExitGuard({ counter, isLocked }: { counter: JaapCounter; isLocked: boolean }) {
  const { t } = useTranslation('jaap');
  const navigation = useNavigation();
  const hasSaveFailed = useStore(counter.store, (state) => state.hasSaveFailed);
  const isFinished = useStore(counter.store, (state) => state.isFinished);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isLocked || hasSaveFailed, async ({ data: { action } }) => {
    if (isLocked) return;
    if (await counter.flushSessions()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  // With no screen below this one, Android's Back closes the app without a navigation action.
  useEffect(() => {
    if (!isLocked) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', navigation.isFocused);
    return () => subscription.remove();
  }, [isLocked, navigation]);

  useEffect(() => {
    if (!isFinished) return;
    const totalCount = selectTotalCount(counter.store.getState());
    if (totalCount > 0) showToast({ message: t('saved', { totalCount }) });
    navigateBack();
  }, [counter, isFinished, t]);

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ConfirmationSheet
        isOpen={blockedAction !== null}
        title={t('unsavedExit.title')}
        message={t('unsavedExit.message')}
        cancelLabel={t('unsavedExit.stay')}
        confirmLabel={t('unsavedExit.leave')}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </>
  );
}
