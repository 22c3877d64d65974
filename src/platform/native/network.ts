import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkService } from '../platform-services';

// An unknown state counts as online, so that a request is attempted.
export const network: NetworkService = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
