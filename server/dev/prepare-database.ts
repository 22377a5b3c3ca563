// Runs before `npm run dev`, because `node --watch` waits for a file change after a failure.
import { exitWithError } from '../src/config/startup-error.js';
import { createDatabaseIfMissing } from './database-administration.js';
import { createDevelopmentConfig, readEnvironment } from './development-config.js';

async function main(): Promise<void> {
  await createDatabaseIfMissing(createDevelopmentConfig(readEnvironment()).databaseUrl);
}

main().catch(exitWithError);
