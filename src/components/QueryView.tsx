import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnection } from '../hooks/useConnection';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** The fields of an RTK Query result that describe its request. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryStatus & { currentData?: Data };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryError({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      illustration="offline"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh-cw"
        variant="tinted"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

/** Says that the data shown may be stale. While offline, the screen's banner says it instead. */
export function RefreshFailedNotice({ query }: { query: QueryStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  if (!query.error || !isOnline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Renders a query's loading, error, empty or loaded state. Cached data outranks an error. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  isEmpty,
  empty,
  children,
}: QueryViewProps<Data>): ReactNode {
  const data = query.currentData;
  if (data === undefined) {
    return query.error ? <QueryError query={query} /> : skeleton;
  }
  return (
    <>
      <RefreshFailedNotice query={query} />
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
