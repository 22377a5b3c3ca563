import { dropDatabase } from '../../dev/database-administration.js';
import { createDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { withConnection } from '../../src/database/with-connection.js';
import { loadSpeciesCatalogue } from '../../src/species/load-species-catalogue.js';
import { createTestDatabase, TEMPLATE_URL_VARIABLE } from './test-database.js';

/** Returns the function that drops the template. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const templateUrl = await createTestDatabase();
  await migrateDatabase(templateUrl);
  await withConnection(templateUrl, (client) => loadSpeciesCatalogue(createDatabase(client)));
  process.env[TEMPLATE_URL_VARIABLE] = templateUrl;
  return () => dropDatabase(templateUrl);
}
