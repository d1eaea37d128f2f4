import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '../api/errors';
import { useConnection } from '../hooks/useConnection';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { StatusDisc } from './IconTile';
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
  /** For a `query` that fills only part of a screen: its failure is a notice with this title. */
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

export function QueryError({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (getErrorStatus(query.error) === 403) {
    return (
      <Card>
        <StatusDisc
          icon="lock"
          tone="neutral"
          title={t('common.loadFailed')}
          message={getErrorMessage(query.error)}
        />
      </Card>
    );
  }
  return (
    <EmptyState
      illustration="offline"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh-cw"
        variant="secondary"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

function SectionError({ query, title }: { query: QueryStatus; title: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone="warning"
      title={title}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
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
  errorTitle,
  children,
}: QueryViewProps<Data>): ReactNode {
  const data = query.currentData;
  if (data === undefined && query.error) {
    return errorTitle ? (
      <SectionError query={query} title={errorTitle} />
    ) : (
      <QueryError query={query} />
    );
  }
  if (data === undefined) {
    return skeleton;
  }
  return (
    <>
      <RefreshFailedNotice query={query} />
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
