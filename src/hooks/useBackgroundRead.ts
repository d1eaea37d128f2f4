import { useContext } from 'react';

import { SocketSettledContext } from '../api/RealtimeProvider';

/**
 * Returns the query options of a read that no screen waits for. Connecting refetches every mounted
 * read, so this one starts after the socket's first attempt, and is requested once.
 */
export function useBackgroundRead(): { skip: boolean } {
  return { skip: !useContext(SocketSettledContext) };
}
