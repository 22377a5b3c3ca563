import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/database-administration.js';
import { DEFAULT_DATABASE_URL, readEnvironment } from '../../dev/development-config.js';

/** Set by the global set-up to a migrated database that holds the species catalogue. */
export const TEMPLATE_URL_VARIABLE = 'TEST_TEMPLATE_DATABASE_URL';

/** Creates a database on the server of `DATABASE_URL`: a copy of the template, or else empty. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL,
    `yardlapse_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl, process.env[TEMPLATE_URL_VARIABLE]);
  return databaseUrl;
}
