/** Each pool has its own workers, so a long export or a large import cannot delay a capture. */
export const WORKER_COUNT_BY_POOL = { io: 8, analysis: 2, encoding: 1 };

export type JobPool = keyof typeof WORKER_COUNT_BY_POOL;

/** Deleting an account removes its jobs by `userId`. */
export interface UserJobPayload {
  userId: string;
}

/** Handlers are idempotent, return normally when their record is gone, and stop on `signal`. */
export type JobHandler<Payload> = (payload: Payload, context: JobContext) => Promise<void>;

export interface JobContext {
  /** Aborts at the job's timeout, and at shutdown. */
  signal: AbortSignal;
  isLastAttempt: boolean;
}

export interface JobDefinition<Payload = void> {
  name: string;
  pool: JobPool;
  timeoutMs: number;
  maxAttempts: number;
  /** A crontab pattern in UTC. One replica runs each occurrence. */
  schedule?: string;
  /** Never set; it carries the payload type. */
  payloadType?: Payload;
}
