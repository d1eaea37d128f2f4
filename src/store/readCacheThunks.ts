import { addTagTypes, api, type EmergencyCard, type Home } from '../api/generated';
import type { AppThunk } from './createStore';
import { findCacheKeys, readsDropped, type Read } from './readCache';
import { elderDraftsDropped, expiredDraftsDropped } from './reportDraftsSlice';
import type { RootState } from './rootReducer';

/** Refetches every read that a mounted screen uses. */
export function refetchActiveReads(): AppThunk {
  return dispatch => {
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}

/** Caches each card as the read that the card's screen makes, and deletes every other card. */
export function cacheEmergencyCards(cards: EmergencyCard[]): AppThunk {
  return dispatch => {
    const entries = cards.map(card => ({
      endpointName: 'getEmergencyCard' as const,
      arg: { elderId: card.elderId },
      value: card,
    }));
    dispatch(api.util.upsertQueryEntries(entries));
    dispatch(
      dropReads(
        ({ endpointName, data }) =>
          endpointName === 'getEmergencyCard' &&
          !cards.some(card => card.elderId === (data as EmergencyCard).elderId),
      ),
    );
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

/**
 * Deletes the reads of each elder that a home in `previousState` lists and `home` does not. It covers
 * an `access_ended` event that was sent while the app was closed.
 */
export function dropUnlinkedElderReads(previousState: RootState, home: Home): AppThunk {
  return dispatch => {
    api.util
      .selectCachedArgsForQuery(previousState, 'getHome')
      .flatMap(args => api.endpoints.getHome.select(args)(previousState).data?.elders ?? [])
      .filter(({ id }) => !home.elders.some(elder => elder.id === id))
      .forEach(({ id }) => dispatch(dropElderReads(id)));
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
