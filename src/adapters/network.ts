import * as Network from 'expo-network';

import type { NetworkState } from '@/services';

// The operating system supplies this value; expo-network sends no probe of its own.
function isReachable(state: Network.NetworkState): boolean {
  return state.isInternetReachable === true;
}

export const network: NetworkState = {
  isOnline: async () => isReachable(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isReachable(state)));
    return () => subscription.remove();
  },
};
