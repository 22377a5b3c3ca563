import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { getErrorStatus } from '@/service/AppError';
import { describeError } from '@/utils/errorMessages';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => Promise<unknown>;
};

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
}

/** A screen's content, or its loading, offline or error state. Cached data outlasts a failed refetch. */
export function QueryView<Data>({
  query,
  skeletonHeight = 120,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isDeleted = getErrorStatus(query.error) === 404;
  if (query.data !== undefined && !isDeleted) return children(query.data);
  return (
    <ScrollScreen>
      <Placeholder query={query} skeletonHeight={skeletonHeight} />
    </ScrollScreen>
  );
}

function Placeholder({
  query,
  skeletonHeight,
}: {
  query: QueryState<unknown>;
  skeletonHeight: number;
}): ReactElement {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Waiting for connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="critical"
        title="Couldn't load this"
        message={describeError(query.error)}
      >
        <Button title="Retry" icon="refresh" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <Skeleton blockHeight={skeletonHeight} blockCount={3} />;
}

/** The same states, sized for one section of a screen. */
export function InlineQueryView<Data>({
  query,
  skeletonHeight = 72,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused)
    return <Banner tone="neutral" icon="cloud-off-outline" message="Waiting for connection" />;
  if (query.error) {
    return (
      <Banner
        tone="critical"
        message={describeError(query.error)}
        action={{ title: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  return <Skeleton blockHeight={skeletonHeight} blockCount={1} />;
}
