import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
/** SQLSTATE classes: connection, deadlock, insufficient resources and operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

export function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === FOREIGN_KEY_VIOLATION
  );
}

/** Whether a query failed because of the connection or the server's state, so a retry may pass. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  // Any other cause means that no response arrived.
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return TRANSIENT_SQLSTATE_PATTERN.test(error.cause.code ?? '');
}
