import { useLayoutEffect, useRef } from 'react';

import { useAppDispatch } from '../store/hooks';
import { dropExpiredReads } from '../store/readCacheThunks';
import { useConnection } from './useConnection';
import { useServerNow } from './useServerNow';

/**
 * Drops the reads that are past their `offlineExpiresAt`, at launch and while offline. While online
 * the server decides, so a carer keeps the profile during a job that overruns.
 */
export function useReadExpiry(): void {
  const dispatch = useAppDispatch();
  const { isOnline } = useConnection();
  const now = useServerNow();
  const isLaunch = useRef(true);

  useLayoutEffect(() => {
    if (isLaunch.current || !isOnline) {
      dispatch(dropExpiredReads(now));
    }
    isLaunch.current = false;
  }, [dispatch, isOnline, now]);
}
