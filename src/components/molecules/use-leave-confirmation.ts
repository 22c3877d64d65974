import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** While `isRequired`, blocks navigation that removes the screen. Spread on a ConfirmationSheet. */
export function useLeaveConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => {
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    isOpen: blockedAction !== null,
    onCancel: () => setBlockedAction(null),
    onConfirm() {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
