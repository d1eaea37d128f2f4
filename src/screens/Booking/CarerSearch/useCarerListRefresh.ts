import { useEffect } from 'react';

import { getErrorCode } from '../../../api/errors';
import { api } from '../../../api/generated';
import { useAppDispatch } from '../../../store/hooks';

/** Refetches the list of carers when `error` says that one of them is no longer free. */
export function useCarerListRefresh(error: unknown): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (getErrorCode(error) === 'carer_unavailable') {
      dispatch(api.util.invalidateTags(['Carers']));
    }
  }, [dispatch, error]);
}
