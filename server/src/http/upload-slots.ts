import pLimit, { type LimitFunction } from 'p-limit';

const MAX_UPLOADS_PER_USER = 4;
const MAX_UPLOADS_PER_PROCESS = 32;

interface UserQueue {
  limitUploads: LimitFunction;
  uploadCount: number;
}

/** Bounds the uploads in memory at once, without letting one user take every slot. */
export class UploadSlots {
  private readonly limitUploads = pLimit(MAX_UPLOADS_PER_PROCESS);
  private readonly queueByUserId = new Map<string, UserQueue>();

  async runUpload<Result>(userId: string, upload: () => Promise<Result>): Promise<Result> {
    const queue = this.queueByUserId.get(userId) ?? {
      limitUploads: pLimit(MAX_UPLOADS_PER_USER),
      uploadCount: 0,
    };
    this.queueByUserId.set(userId, queue);
    queue.uploadCount += 1;
    try {
      return await queue.limitUploads(() => this.limitUploads(upload));
    } finally {
      queue.uploadCount -= 1;
      if (queue.uploadCount === 0) this.queueByUserId.delete(userId);
    }
  }
}
