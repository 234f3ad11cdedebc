import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { isMissing } from '@/api/client';
import { EmptyNotice } from './EmptyNotice';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

interface LoadedProps<Value> {
  query: UseQueryResult<Value>;
  /** The title to show when the server says that there is no such thing. */
  whenMissing: string;
  children: (value: Value) => ReactNode;
}

/** One record from the server, or why it is not there. */
export function Loaded<Value>({ query, whenMissing, children }: LoadedProps<Value>): ReactElement {
  if (isMissing(query.error)) {
    return (
      <EmptyNotice
        icon="eye-off-outline"
        tone="neutral"
        title={whenMissing}
        message="It may have been removed, or the link may be wrong."
      />
    );
  }
  if (query.data !== undefined) return <>{children(query.data)}</>;
  return query.error && !query.isFetching ? (
    <LoadFailure error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}
