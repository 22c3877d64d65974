import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

/** While `isRequired`, holds back any navigation that removes the screen. Spread on a sheet. */
export function useLeaveConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  return {
    isOpen: pendingAction !== null,
    onCancel: () => setPendingAction(null),
    onConfirm() {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
