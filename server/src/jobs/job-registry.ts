import { Injectable } from '@nestjs/common';
import type { JobHelpers, Task, TaskList } from 'graphile-worker';
import pTimeout from 'p-timeout';
import type { JobDefinition, JobHandler, JobPool } from './job-definition.js';

/** Modules register their handlers here in `onModuleInit`. */
@Injectable()
export class JobRegistry {
  private readonly registrations: { definition: JobDefinition<unknown>; task: Task }[] = [];

  registerHandler<Payload>(definition: JobDefinition<Payload>, handler: JobHandler<Payload>): void {
    this.registrations.push({
      definition,
      task: (payload, helpers) => this.runHandler(definition, handler, payload as Payload, helpers),
    });
  }

  listDefinitions(): JobDefinition<unknown>[] {
    return this.registrations.map(({ definition }) => definition);
  }

  /** The tasks of `pool`, or of every pool. */
  getTaskList(pool?: JobPool): TaskList {
    return Object.fromEntries(
      this.registrations
        .filter(({ definition }) => pool === undefined || definition.pool === pool)
        .map(({ definition, task }) => [definition.name, task]),
    );
  }

  private async runHandler<Payload>(
    { name, timeoutMs }: JobDefinition<Payload>,
    handler: JobHandler<Payload>,
    payload: Payload,
    { job, abortSignal: shutdownSignal }: JobHelpers,
  ): Promise<void> {
    const controller = new AbortController();
    const context = { signal: controller.signal, isLastAttempt: job.attempts >= job.max_attempts };
    try {
      await pTimeout(handler(payload, context), {
        milliseconds: timeoutMs,
        signal: shutdownSignal,
      });
    } catch (cause) {
      controller.abort(cause);
      // graphile-worker stores and logs the outer message, which must not hold users' data.
      throw new Error(`job ${name} failed on attempt ${job.attempts}`, { cause });
    }
  }
}
