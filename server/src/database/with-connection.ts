import pg from 'pg';
import { SECOND_MS } from '../clock/durations.js';
import { StartupError } from '../config/startup-error.js';

const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

export function createClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Other time zones give old timestamps an offset with seconds, which `Date` cannot parse.
    options: '-c TimeZone=UTC',
  };
}

/** Runs start-up work on one dedicated connection. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
