import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { vi } from 'vitest';
import type { Database } from '../../src/database/database.js';

const WRITE_TIMEOUT_MS = 90_000;
const BLOCKED_WRITES_QUERY = `select from pg_locks
  where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

/** Blocks writes to `table` during `callback`, so that a test can interrupt one at a known point. */
export function withTableLock(
  database: Database,
  table: PgTable,
  callback: (waitForBlockedWrite: () => Promise<unknown>) => Promise<unknown>,
): Promise<unknown> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${table} in share mode`);
    return callback(() =>
      vi.waitUntil(
        async () => (await transaction.execute(BLOCKED_WRITES_QUERY)).rowCount,
        WRITE_TIMEOUT_MS,
      ),
    );
  });
}
