import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import type { User } from '../database/schema/users.js';
import { NotFoundError } from '../http/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { MediaFilesService } from '../media-storage/media-files.service.js';
import { RateLimiter } from '../rate-limits/rate-limiter.js';
import type { UserChanges } from './users.dto.js';
import { UsersRepository } from './users.repository.js';

export type Identity = Pick<User, 'authSubject' | 'email'>;

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly repository: UsersRepository,
    private readonly mediaFiles: MediaFilesService,
    private readonly jobQueue: JobQueue,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  findOrCreateUser(identity: Identity, timeZone?: string): Promise<User> {
    return this.repository.upsertUser({ ...identity, timeZone, createdAt: this.clock.now() });
  }

  async updateUser(user: User, changes: UserChanges): Promise<User> {
    if (Object.keys(changes).length === 0) return user;
    const updatedUser = await this.repository.updateUser(user.id, changes);
    if (!updatedUser) throw new NotFoundError('user', user.id);
    return updatedUser;
  }

  /** Every table cascades from `users`. */
  async deleteUser({ id: userId, email }: User): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.repository.deleteUser(transaction, userId);
      await this.rateLimiter.deleteCounters(transaction, userId);
      await this.rateLimiter.deleteCounters(transaction, email);
      await this.jobQueue.removeUserJobs(transaction, userId);
      await this.mediaFiles.enqueueFileDeletion(transaction);
    });
  }
}
