import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/database-administration.js';
import { DEFAULT_DATABASE_URL } from '../../dev/development-config.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

/** Set by the global set-up to a migrated database that holds the species catalogue. */
export const TEMPLATE_URL_VARIABLE = 'TEST_TEMPLATE_DATABASE_URL';

/** Creates a migrated database on the server of `DATABASE_URL`, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    `yardlapse_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl, process.env[TEMPLATE_URL_VARIABLE]);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
