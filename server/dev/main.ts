import { Expo } from 'expo-server-sdk';
import { Authenticator } from '../src/auth/authenticator.js';
import { exitWithError } from '../src/config/startup-error.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { Mailer } from '../src/mail/mailer.js';
import { runServer } from '../src/run-server.js';
import { ConsoleMailer } from './console-mailer.js';
import { createApp } from './create-app.js';
import { createDatabaseIfMissing } from './database-administration.js';
import { createDevelopmentConfig, readEnvironment } from './development-config.js';
import { MockPushServer } from './mock-push-server.js';
import { MockRingServer } from './ring/mock-ring-server.js';
import { mountMockRingPage } from './ring/mount-mock-ring-page.js';
import { TestAuthenticator } from './test-authenticator.js';

async function main(): Promise<void> {
  const ringServer = await new MockRingServer().start();
  const pushServer = new MockPushServer(({ title, body }) =>
    console.log(`Push: ${title}: ${body}`),
  );
  await pushServer.start();
  const config = createDevelopmentConfig({ ...ringServer.getSettings(), ...readEnvironment() });
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const app = await createApp(config, [
    { provide: Authenticator, useValue: new TestAuthenticator() },
    { provide: Mailer, useValue: new ConsoleMailer() },
    { provide: Expo, useValue: pushServer.createClient() },
  ]);
  mountMockRingPage(app, ringServer);
  await runServer(app);
  console.log(`Yardlapse development server: http://localhost:${config.port}`);
}

main().catch(exitWithError);
