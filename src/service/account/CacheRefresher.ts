import type { QueryClient } from '@tanstack/react-query';
import { waitForDuration } from '@/utils/waitForDuration';
import type { OperationQueue } from '../sync/OperationQueue';
import { filterByKind, type Operation } from '../sync/operations';
import { queryKeys } from './queryKeys';

/** Keeps a large import from refetching every list after every photo. */
const BUSY_REFRESH_INTERVAL_MS = 1000;

/** Refetches server data after queued operations complete, then lets the queue forget them. */
export class CacheRefresher {
  private isRefreshing = false;

  constructor(
    private readonly queue: OperationQueue,
    private readonly queryClient: QueryClient,
  ) {}

  async refreshAfterCompletions(): Promise<void> {
    if (this.isRefreshing) return;
    this.isRefreshing = true;
    for (let done = this.listDoneOperations(); done.length > 0; done = this.listDoneOperations()) {
      for (const { request } of filterByKind(done, 'uploadPhoto')) {
        // The local file is gone, so its URI must not be used again.
        void this.queryClient.invalidateQueries({
          queryKey: queryKeys.mediaOfRecord(request.photoId),
        });
      }
      await refetchServerData(this.queryClient);
      this.queue.forgetOperations(done);
      if (this.queue.findNextOperation()) await waitForDuration(BUSY_REFRESH_INTERVAL_MS);
    }
    this.isRefreshing = false;
  }

  private listDoneOperations(): Operation[] {
    return this.queue.getOperations().filter(({ state }) => state === 'done');
  }
}

/** One change can affect many lists, so all visible ones refetch and the others become stale. */
export async function refetchServerData(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first fetch that started before the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.server, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries({ queryKey: queryKeys.server });
}
