import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PageResult<Data> {
  data?: Data;
  error?: unknown;
  status: string;
  fulfilledTimeStamp?: number;
}

interface PageSubscription {
  refetch(): PromiseLike<unknown>;
  unsubscribe(): void;
}

/** The part of a generated `api.endpoints.*` query that paging uses. */
interface PagedEndpoint<Args, Data> {
  Types: { QueryArg: Args; ResultType: Data };
  select(args: NoInfer<Args>): (state: RootState) => PageResult<NoInfer<Data>>;
  initiate(
    args: NoInfer<Args>,
    options: { forceRefetch: boolean },
  ): ThunkAction<PageSubscription, RootState, undefined, UnknownAction>;
}

export interface PagedQuery<Data extends Page> {
  /** The first page, with the items of all loaded pages. Undefined until that page has loaded. */
  currentData: Data | undefined;
  items: Data['items'];
  error: unknown;
  isFetching: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  fulfilledTimeStamp: number | undefined;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

type Cursor = string | undefined;

/**
 * Reads a cursor-paged list. Each page is an ordinary cached query whose cursor is the previous
 * page's `nextCursor`, so after a refetch the later pages follow without gaps.
 */
export function usePagedQuery<Args extends { cursor?: string }, Data extends Page>(
  endpoint: PagedEndpoint<Args, Data>,
  args: NoInfer<Args>,
): PagedQuery<Data> {
  const dispatch = useAppDispatch();
  const argsKey = JSON.stringify(args);
  const [requested, setRequested] = useState({ argsKey, pageCount: 1 });
  const pageCount = requested.argsKey === argsKey ? requested.pageCount : 1;

  const results = useAppSelector(
    state => {
      const pageResults: (PageResult<Data> & { cursor: Cursor })[] = [];
      let cursor: Cursor;
      do {
        const result = endpoint.select({ ...args, cursor })(state);
        pageResults.push({ ...result, cursor });
        cursor = result.data?.nextCursor ?? undefined;
      } while (cursor && pageResults.length < pageCount);
      return pageResults;
    },
    (left, right) =>
      left.length === right.length && left.every((page, index) => shallowEqual(page, right[index])),
  );

  // One subscription per page, keyed by the JSON of the page's arguments.
  const subscriptions = useRef(new Map<string, PageSubscription>());
  useEffect(() => {
    const pageKeys = results.map(({ cursor }) => JSON.stringify({ ...args, cursor }));
    subscriptions.current.forEach((subscription, pageKey) => {
      if (!pageKeys.includes(pageKey)) {
        subscription.unsubscribe();
        subscriptions.current.delete(pageKey);
      }
    });
    for (const pageKey of pageKeys.filter(key => !subscriptions.current.has(key))) {
      const request = endpoint.initiate(JSON.parse(pageKey), { forceRefetch: true });
      subscriptions.current.set(pageKey, dispatch(request));
    }
  });
  useEffect(() => {
    const activeSubscriptions = subscriptions.current;
    return () => {
      activeSubscriptions.forEach(subscription => subscription.unsubscribe());
      activeSubscriptions.clear();
    };
  }, []);

  const firstResult = results[0];
  const lastResult = results.at(-1);
  const firstPage = firstResult?.data;
  const items = useMemo(() => results.flatMap(({ data }) => data?.items ?? []), [results]);
  const hasMore = Boolean(lastResult?.data?.nextCursor);

  return {
    currentData: firstPage && { ...firstPage, items },
    items,
    error: results.find(({ status }) => status === 'rejected')?.error,
    isFetching: firstResult?.status === 'pending' || firstResult?.status === 'uninitialized',
    isLoadingMore: results.length > 1 && !lastResult?.data && lastResult?.status !== 'rejected',
    hasMore,
    fulfilledTimeStamp: firstResult?.fulfilledTimeStamp,
    loadMore: () => {
      if (hasMore) {
        setRequested({ argsKey, pageCount: results.length + 1 });
      }
    },
    refetch: () => Promise.all([...subscriptions.current.values()].map(page => page.refetch())),
  };
}
