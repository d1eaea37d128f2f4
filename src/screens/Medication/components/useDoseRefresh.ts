import { useEffect } from 'react';

import { api } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { DAY_MS } from '../../../utils/thaiTime';

/** Covers the error in the measured server clock, so that the refetch is never early. */
const MARGIN_MS = 2000;

/** Refetches the doses at `refreshAt`, when time alone changes a status or an allowed action. */
export function useDoseRefresh(refreshAt: string | null | undefined): void {
  const dispatch = useAppDispatch();
  const offsetMs = useAppSelector(state => state.serverClock.offsetMs);

  useEffect(() => {
    const delayMs = refreshAt ? Date.parse(refreshAt) + MARGIN_MS - (Date.now() + offsetMs) : 0;
    if (delayMs <= 0 || delayMs > 2 * DAY_MS) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(api.util.invalidateTags(['Doses'])), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, offsetMs, refreshAt]);
}
