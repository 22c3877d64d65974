import { AppState, Linking } from 'react-native';

import type { LifecycleService } from '../platform-services';

export const lifecycle: LifecycleService = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
