import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { waitForDuration } from '@/utils/waitForDuration';
import type { OperationQueue } from '../sync/OperationQueue';
import { filterByKind, type Operation } from '../sync/operations';
import { queryKeys } from './queryKeys';

/** Keeps a large import from refetching every list after every photo. */
const BUSY_REFRESH_INTERVAL_MS = 1000;
/** The server updates tasks and alerts in a job that runs just after it has answered. */
const JOB_RESULT_DELAY_MS = 2000;
const JOB_RESULT_KEYS: QueryKey[] = [queryKeys.openCareTasks, queryKeys.allAlerts, queryKeys.zones];

/** Keeps cached server data current after the user's changes. */
export class CacheRefresher {
  private isRefreshing = false;
  private jobResultTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queue: OperationQueue,
    private readonly queryClient: QueryClient,
  ) {}

  /** One change can affect many lists, so all visible ones refetch and the others become stale. */
  async refetchServerData(): Promise<void> {
    this.cancelScheduledRefetch();
    this.jobResultTimer = setTimeout(() => {
      for (const queryKey of JOB_RESULT_KEYS) void this.queryClient.invalidateQueries({ queryKey });
    }, JOB_RESULT_DELAY_MS);
    // Invalidation alone would reuse a first fetch that started before the change.
    await this.queryClient.cancelQueries({ queryKey: queryKeys.server, fetchStatus: 'fetching' });
    await this.queryClient.invalidateQueries({ queryKey: queryKeys.server });
  }

  cancelScheduledRefetch(): void {
    clearTimeout(this.jobResultTimer);
  }

  /** Refetches after queued operations complete, then lets the queue forget them. */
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
      await this.refetchServerData();
      this.queue.forgetOperations(done);
      if (this.queue.findNextOperation()) await waitForDuration(BUSY_REFRESH_INTERVAL_MS);
    }
    this.isRefreshing = false;
  }

  private listDoneOperations(): Operation[] {
    return this.queue.getOperations().filter(({ state }) => state === 'done');
  }
}
