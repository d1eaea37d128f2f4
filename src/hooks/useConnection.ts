import { useSyncExternalStore } from 'react';

import { useServices } from '../services';

interface Connection {
  isOnline: boolean;
}

export function useConnection(): Connection {
  const { network } = useServices();
  return { isOnline: useSyncExternalStore(network.subscribe, network.isOnline) };
}
