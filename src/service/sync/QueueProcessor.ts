import { getErrorCode, getErrorStatus, isTransientError } from '../AppError';
import type { OperationQueue } from './OperationQueue';
import type { Operation, SyncRequest } from './operations';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** A request that the server cannot process must not block the queue forever. */
const MAX_CONSECUTIVE_SERVER_ERRORS = 5;

export interface RequestSender {
  sendRequest(request: SyncRequest): Promise<void>;
  /** Runs once the operation has left the store. */
  releaseResources(request: SyncRequest): Promise<void>;
}

/** Sends the queue's operations one at a time, and decides when to retry and when to give up. */
export class QueueProcessor {
  private isEnabled = false;
  private isProcessing = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private lastFailure: { sequence: number; serverErrorCount: number } | undefined;

  constructor(
    private readonly queue: OperationQueue,
    private readonly sender: RequestSender,
  ) {
    queue.subscribe(() => void this.processQueue());
  }

  /** Starts sending at once, without waiting for a scheduled retry. */
  resumeSending(): void {
    this.isEnabled = true;
    this.cancelRetry();
    void this.processQueue();
  }

  pauseSending(): void {
    this.isEnabled = false;
    this.retryCount = 0;
    this.cancelRetry();
  }

  private async processQueue(): Promise<void> {
    if (this.isProcessing || this.retryTimer !== undefined) return;
    this.isProcessing = true;
    let operation = this.queue.findNextOperation();
    while (operation && this.isEnabled && this.retryTimer === undefined) {
      const { sequence } = operation;
      await this.processOperation(operation).catch(() => this.scheduleRetry(sequence));
      operation = this.queue.findNextOperation();
    }
    this.isProcessing = false;
  }

  /** Rejects when the operation should be retried, which includes a failed write to the store. */
  private async processOperation({ sequence, request }: Operation): Promise<void> {
    const isQueued = await this.queue
      .updateOperation(sequence, { state: 'sending', wasAttempted: true })
      // Uploads free storage, so a phone too full for this write must still send.
      .catch(() => true);
    if (!isQueued) return;
    try {
      await this.sender.sendRequest(request);
    } catch (error) {
      if (this.shouldRetry(sequence, error)) throw error;
      await this.queue.updateOperation(sequence, {
        state: 'failed',
        errorCode: getErrorCode(error),
      });
      return;
    }
    this.retryCount = 0;
    await this.queue.deleteStoredOperation(sequence);
    // The next start finds a file that could not be deleted, and offers it to the user.
    await Promise.allSettled([this.sender.releaseResources(request)]);
    this.queue.setState(sequence, 'done');
  }

  private shouldRetry(sequence: number, error: unknown): boolean {
    const status = getErrorStatus(error);
    const previousCount =
      this.lastFailure?.sequence === sequence ? this.lastFailure.serverErrorCount : 0;
    const serverErrorCount = status === 500 ? previousCount + 1 : 0;
    if (serverErrorCount >= MAX_CONSECUTIVE_SERVER_ERRORS) {
      this.lastFailure = undefined;
      return false;
    }
    this.lastFailure = { sequence, serverErrorCount };
    // After a 401 the operation waits for this user's next sign-in.
    return status === 401 || isTransientError(error);
  }

  private scheduleRetry(sequence: number): void {
    this.queue.setState(sequence, 'pending');
    if (!this.isEnabled) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => this.resumeSending(), delayMs);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
