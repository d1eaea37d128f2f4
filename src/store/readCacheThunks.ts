import { addTagTypes, api } from '../api/generated';
import type { AppThunk } from './createStore';
import { findCacheKeys, readsDropped, type Read } from './readCache';
import { elderDraftsDropped, expiredDraftsDropped } from './reportDraftsSlice';

/** Refetches every read that a mounted screen uses. */
export function refetchActiveReads(): AppThunk {
  return dispatch => {
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}

function dropReads(predicate: (read: Read) => boolean): AppThunk {
  return (dispatch, getState) => {
    const cacheKeys = findCacheKeys(getState().api.queries, predicate);
    if (cacheKeys.length > 0) {
      dispatch(readsDropped(cacheKeys));
      dispatch(refetchActiveReads());
    }
  };
}

/** Deletes each read whose arguments or data mention `elderId`, and the elder's report drafts. */
export function dropElderReads(elderId: string): AppThunk {
  return dispatch => {
    dispatch(elderDraftsDropped(elderId));
    dispatch(dropReads(read => JSON.stringify([read.originalArgs, read.data]).includes(elderId)));
  };
}

/** Deletes each read whose top-level `offlineExpiresAt` is at or before `now`, and old drafts. */
export function dropExpiredReads(now: Date): AppThunk {
  return dispatch => {
    dispatch(expiredDraftsDropped(now.getTime()));
    dispatch(
      dropReads(
        ({ data }) =>
          typeof data === 'object' &&
          data !== null &&
          'offlineExpiresAt' in data &&
          typeof data.offlineExpiresAt === 'string' &&
          new Date(data.offlineExpiresAt) <= now,
      ),
    );
  };
}
