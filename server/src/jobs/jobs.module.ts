import { Global, Module } from '@nestjs/common';
import { JobQueue } from './job-queue.js';
import { JobRegistry } from './job-registry.js';
import { JobWorkers } from './job-workers.js';
import { StaleJobRecovery } from './stale-job-recovery.js';

@Global()
@Module({
  providers: [JobQueue, JobRegistry, JobWorkers, StaleJobRecovery],
  exports: [JobQueue, JobRegistry],
})
export class JobsModule {}
