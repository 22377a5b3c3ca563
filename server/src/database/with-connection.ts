import pg from 'pg';
import { StartupError } from '../config/startup-error.js';

/** Runs start-up work on one dedicated connection. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl });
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
