import { exitWithError, StartupError } from '../../src/config/startup-error.js';
import { Database } from '../../src/database/database.js';
import { refreshGardenCareJob } from '../../src/jobs/definitions/care.jobs.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { UsersService } from '../../src/users/users.service.js';
import { ZonesService } from '../../src/zones/zones.service.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { createApp } from '../create-app.js';
import { createDatabaseIfMissing } from '../database-administration.js';
import { createDevelopmentConfig, readEnvironment } from '../development-config.js';
import { TestAuthenticator } from '../test-authenticator.js';
import { planDemoGarden } from './demo-garden.js';
import { ZoneSeeder } from './zone-seeder.js';

/** The development server runs the jobs that this enqueues. */
async function main(): Promise<void> {
  const config = createDevelopmentConfig({ ...readEnvironment(), RUN_JOB_WORKERS: 'false' });
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const app = await (await createApp(config, [])).init();

  const user = await app
    .get(UsersService)
    .findOrCreateUser(await new TestAuthenticator().verifyCredentials({}));
  const { items: existingZones } = await app
    .get(ZonesService)
    .listSummaries(user.id, { limit: 500 });
  const plans = planDemoGarden(new Date()).filter(
    ({ fields }) => !existingZones.some(({ name }) => name === fields.name),
  );
  if (plans.length === 0) throw new StartupError('The test account already has the demo garden.');

  for (const plan of plans) {
    console.log(`Seeding ${plan.fields.name}`);
    await new ZoneSeeder(app, user, plan).seedZone();
  }
  await app.get(JobQueue).enqueueJob(app.get(Database), refreshGardenCareJob, { userId: user.id });
  await app.close();
  console.log(
    'Done. Scores, heatmaps and timelapses appear within a minute while `npm run dev` runs.',
  );
}

main().catch(exitWithError);
