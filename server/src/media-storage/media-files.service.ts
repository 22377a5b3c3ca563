import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, HOUR_MS } from '../clock/durations.js';
import { Database, type Executor } from '../database/database.js';
import { UnavailableError } from '../http/api-error.js';
import { deletePendingFilesJob } from '../jobs/definitions/maintenance.jobs.js';
import { JobQueue } from '../jobs/job-queue.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { MediaStorage } from './media-storage.js';
import { PendingFileDeletionsRepository } from './pending-file-deletions.repository.js';

const UNCOMMITTED_FILE_RETENTION_MS = HOUR_MS;
const DELETION_RETRY_DELAY_MS = HOUR_MS;
const DELETION_BATCH_SIZE = 50;

export interface MediaFiles {
  content: Buffer;
  extension: 'jpg' | 'mp4';
  thumbnail: Buffer;
}

export interface MediaKeys {
  fileKey: string;
  thumbnailKey: string;
}

/** Keeps files and rows consistent: no row without its files, and no lasting file without a row. */
@Injectable()
export class MediaFilesService implements OnModuleInit {
  private readonly logger = new Logger(MediaFilesService.name);

  constructor(
    private readonly database: Database,
    private readonly storage: MediaStorage,
    private readonly pendingDeletions: PendingFileDeletionsRepository,
    private readonly jobQueue: JobQueue,
    private readonly jobRegistry: JobRegistry,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(deletePendingFilesJob, (_payload, { signal }) =>
      this.deleteDueFiles(signal),
    );
  }

  /**
   * Writes the files, then runs `insertRow` in a transaction. Their keys are recorded for deletion
   * first and stay recorded if the process dies, or if `insertRow` throws or returns undefined.
   */
  async storeFiles<Row>(
    files: MediaFiles,
    insertRow: (transaction: Executor, keys: MediaKeys) => Promise<Row>,
  ): Promise<Row> {
    const keys = generateKeys(files.extension);
    const keyList = [keys.fileKey, keys.thumbnailKey];
    const keepUntil = addMilliseconds(this.clock.now(), UNCOMMITTED_FILE_RETENTION_MS);
    await this.pendingDeletions.insertKeys(keyList, keepUntil);
    await this.writeFiles(files, keys);
    return this.database.transaction(async (transaction) => {
      const row = await insertRow(transaction, keys);
      if (row === undefined) return row;
      const removedCount = await this.pendingDeletions.removeKeys(transaction, keyList);
      if (removedCount < keyList.length) {
        throw new Error(`file ${keys.fileKey} was deleted before its row was committed`);
      }
      return row;
    });
  }

  /** Call in each transaction that deletes rows with files, directly or through a cascade. */
  async enqueueFileDeletion(transaction: Executor): Promise<void> {
    await this.jobQueue.enqueueJob(transaction, deletePendingFilesJob, undefined);
  }

  private async writeFiles(files: MediaFiles, keys: MediaKeys): Promise<void> {
    const results = await Promise.allSettled([
      this.storage.writeFile(keys.fileKey, files.content),
      this.storage.writeFile(keys.thumbnailKey, files.thumbnail),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw new UnavailableError('storage', failure.reason);
  }

  private async deleteDueFiles(signal: AbortSignal): Promise<void> {
    let keyCount = DELETION_BATCH_SIZE;
    while (keyCount === DELETION_BATCH_SIZE && !signal.aborted) {
      keyCount = await this.database.transaction((transaction) => this.deleteBatch(transaction));
    }
  }

  /** Returns the number of keys tried. A failed one is postponed, so that it blocks no other. */
  private async deleteBatch(transaction: Executor): Promise<number> {
    const now = this.clock.now();
    const keys = await this.pendingDeletions.lockDueKeys(transaction, now, DELETION_BATCH_SIZE);
    const results = await Promise.allSettled(keys.map((key) => this.storage.deleteFile(key)));
    const deletedKeys = keys.filter((_key, index) => results[index].status === 'fulfilled');
    await this.pendingDeletions.removeKeys(transaction, deletedKeys);

    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      this.logger.error(failure.reason);
      const retryAt = addMilliseconds(now, DELETION_RETRY_DELAY_MS);
      await this.pendingDeletions.postponeKeys(transaction, keys, retryAt);
    }
    return keys.length;
  }
}

/** The two-character prefix spreads files over 256 directories. */
function generateKeys(extension: string): MediaKeys {
  const name = randomUUID();
  const stem = `${name.slice(0, 2)}/${name}`;
  return { fileKey: `${stem}.${extension}`, thumbnailKey: `${stem}.thumbnail.jpg` };
}
