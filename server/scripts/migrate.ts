import { createDevelopmentConfig, readEnvironment } from '../dev/development-config.js';
import { exitWithError } from '../src/config/startup-error.js';
import { migrateDatabase } from '../src/database/migrate-database.js';

async function main(): Promise<void> {
  await migrateDatabase(createDevelopmentConfig(readEnvironment()).databaseUrl);
}

main().catch(exitWithError);
