import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

/** Online means that the device has a network and that the server's health check answers. */
export function createNetworkService(apiUrl: string): NetworkService {
  // The default probe is a Google host, and Android's own check ignores `reachabilityUrl`.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  const listeners = new Set<() => void>();
  let isOnline = true;
  NetInfo.addEventListener(state => {
    // `isInternetReachable` is null while a probe is running, which keeps the previous result.
    isOnline = state.isConnected !== false && (state.isInternetReachable ?? isOnline);
    listeners.forEach(listener => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refresh: () => void NetInfo.refresh(),
  };
}
