import { z } from 'zod';
import { parseSettings } from '../src/config/parse-settings.js';
import { exitWithError } from '../src/config/startup-error.js';
import { migrateDatabase } from '../src/database/migrate-database.js';

async function main(): Promise<void> {
  const settings = parseSettings(z.object({ DATABASE_URL: z.string() }), process.env);
  await migrateDatabase(settings.DATABASE_URL);
}

main().catch(exitWithError);
