import { useEffect, useRef, useState } from 'react';

import { useAppSelector } from '../store/hooks';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the server's current time, and re-renders the caller every `intervalMs`. */
export function useServerNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const offsetMs = useAppSelector(state => state.serverClock.offsetMs);
  const [now, setNow] = useState(() => new Date(Date.now() + offsetMs));
  const appliedOffsetMs = useRef(offsetMs);

  useEffect(() => {
    const updateNow = (): void => setNow(new Date(Date.now() + offsetMs));
    // An update on mount would render every caller twice.
    if (appliedOffsetMs.current !== offsetMs) {
      appliedOffsetMs.current = offsetMs;
      updateNow();
    }
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [offsetMs, intervalMs]);

  return now;
}
