import { drizzle, NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type pg from 'pg';

/** The injection token of the Drizzle client. */
export abstract class Database extends NodePgDatabase {}

/** The database, or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}
