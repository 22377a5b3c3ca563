import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import { createDatabase } from './database.js';
import { withConnection } from './with-connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // Drizzle's migrator takes no lock, and replicas start together. Disconnecting releases it.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl });
  });
}
