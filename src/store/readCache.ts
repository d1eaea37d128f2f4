import { createAction, createNextState, isRejectedWithValue } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { getErrorStatus } from '../api/errors';
import { api } from '../api/generated';

type ApiState = ReturnType<typeof api.reducer>;
export type Reads = ApiState['queries'];
export type Read = NonNullable<Reads[string]>;

/**
 * Android's AsyncStorage reads at most 2 MB an entry. JSON escaping can double this size, and
 * base64 adds a third.
 */
export const MAX_STORED_BYTES = 600_000;

const NO_ACCESS_STATUSES: unknown[] = [403, 404];

/** Deletes the data of the reads with the given cache keys. */
export const readsDropped = createAction<string[]>('readCache/readsDropped');

export function findCacheKeys(reads: Reads, predicate: (read: Read) => boolean): string[] {
  return Object.entries(reads)
    .filter(([, read]) => read?.data !== undefined && predicate(read))
    .map(([cacheKey]) => cacheKey);
}

function dropData(state: ApiState, cacheKeys: string[]): ApiState {
  return createNextState(state, draft => {
    cacheKeys.forEach(cacheKey => delete draft.queries[cacheKey]?.data);
  });
}

function isRefused({ error }: Read): boolean {
  return NO_ACCESS_STATUSES.includes(getErrorStatus(error));
}

/**
 * RTK Query's reducer, changed so that a read stays available offline. RTK Query removes an unused
 * read on expiry and on invalidation; here it is kept until the server refuses it or it is dropped.
 */
export function readCacheReducer(state: ApiState | undefined, action: UnknownAction): ApiState {
  if (
    api.internalActions.removeQueryResult.match(action) &&
    state?.queries[action.payload.queryCacheKey]?.data !== undefined
  ) {
    return state;
  }
  const nextState = api.reducer(state, action);
  if (readsDropped.match(action)) {
    return dropData(nextState, action.payload);
  }
  if (isRejectedWithValue(action)) {
    return dropData(nextState, findCacheKeys(nextState.queries, isRefused));
  }
  return nextState;
}

/** Selects the newest reads that have data and fit in `MAX_STORED_BYTES`, marked as fulfilled. */
export function selectReadsToStore(reads: Reads): Reads {
  const newestFirst = Object.entries(reads).sort(
    ([, left], [, right]) => (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0),
  );
  const storedReads: Reads = {};
  let remainingBytes = MAX_STORED_BYTES;
  for (const [cacheKey, read] of newestFirst) {
    if (read?.data === undefined) {
      continue;
    }
    const storedRead = { ...read, status: QueryStatus.fulfilled, error: undefined } as Read;
    const byteCount = new TextEncoder().encode(JSON.stringify([cacheKey, storedRead])).length;
    if (byteCount <= remainingBytes) {
      storedReads[cacheKey] = storedRead;
      remainingBytes -= byteCount;
    }
  }
  return storedReads;
}
