import type { HttpClient } from '../api/HttpClient';
import type { DeviceServices } from '../device/types';
import { ApiRequestSender } from './ApiRequestSender';
import { OperationQueue } from './OperationQueue';
import { OperationStore } from './OperationStore';
import { PhotoOutbox } from './PhotoOutbox';
import { QueueProcessor } from './QueueProcessor';

type Storage = Pick<DeviceServices, 'keyValueStore' | 'documentStore'>;

/** One user's unsent changes. Keys and files carry the user's ID, so no other user reaches them. */
export class SyncEngine {
  readonly queue: OperationQueue;
  readonly outbox: PhotoOutbox;
  readonly processor: QueueProcessor;
  private readonly directoryPath: string;

  constructor(
    private readonly storage: Storage,
    http: HttpClient,
    userId: string,
  ) {
    this.directoryPath = `uploads/${userId}`;
    this.queue = new OperationQueue(new OperationStore(storage.keyValueStore, userId));
    this.outbox = new PhotoOutbox(this.queue, storage.documentStore, this.directoryPath);
    this.processor = new QueueProcessor(this.queue, new ApiRequestSender(http, this.outbox));
  }

  async deleteUnsentData(): Promise<void> {
    this.processor.pauseSending();
    await this.queue.removeOperations(() => true);
    await this.storage.documentStore.deleteDirectory(this.directoryPath);
  }
}
