import type { ValueProvider } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { sql } from 'drizzle-orm';
import { Expo } from 'expo-server-sdk';
import { setTimeout } from 'node:timers/promises';
import { createApp } from '../../dev/create-app.js';
import { FakeClock } from '../../dev/fake-clock.js';
import { TestAuthenticator } from '../../dev/test-authenticator.js';
import type { SessionRequest } from '../../src/auth/auth.dto.js';
import { Authenticator } from '../../src/auth/authenticator.js';
import { Clock } from '../../src/clock/clock.js';
import { parseAppConfig } from '../../src/config/app-config.js';
import type { Environment } from '../../src/config/parse-settings.js';
import { Database } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { TestClient } from './test-client.js';
import { TestEnvironment } from './test-environment.js';

const JOB_POLL_INTERVAL_MS = 20;

export interface TestServerOptions {
  overrides?: ValueProvider[];
  /** Settings. Job workers are off unless it has `RUN_JOB_WORKERS: 'true'`. */
  environment?: Environment;
  /** Keeps the production sign-in instead of the test login. */
  useEmailSignIn?: boolean;
  /** A free port by default. */
  port?: number;
  /** Runs before the application listens. */
  configureApp?: (app: NestExpressApplication) => void;
}

/** The whole application in this process, on a loopback port. */
export class TestServer extends TestEnvironment {
  readonly clock = new FakeClock();
  app!: NestExpressApplication;
  url!: string;
  private options!: TestServerOptions;

  get database(): Database {
    return this.app.get(Database);
  }

  override async start(options: TestServerOptions = {}): Promise<this> {
    this.options = options;
    await super.start();
    await migrateDatabase(this.databaseUrl);
    await this.startPrimary();
    return this;
  }

  async restart(): Promise<void> {
    await this.app.close();
    await this.startPrimary();
  }

  override async stop(): Promise<void> {
    await this.app.close();
    await super.stop();
  }

  /** Starts another instance on the same database, media and clock. The caller closes it. */
  async startReplica(): Promise<NestExpressApplication> {
    const { environment, overrides = [], useEmailSignIn, port = 0, configureApp } = this.options;
    const config = parseAppConfig({
      ...this.getSettings(),
      RUN_JOB_WORKERS: 'false',
      LOG_LEVEL: 'error',
      ...environment,
    });
    const app = await createApp(config, [
      { provide: Clock, useValue: this.clock },
      { provide: Expo, useValue: this.pushServer.createClient() },
      ...(useEmailSignIn ? [] : [{ provide: Authenticator, useValue: new TestAuthenticator() }]),
      ...overrides,
    ]);
    configureApp?.(app);
    await app.listen(port, '127.0.0.1');
    return app;
  }

  signIn(request?: SessionRequest): Promise<TestClient> {
    return TestClient.signIn(this.url, request);
  }

  /** With job workers on, resolves when no job, or none named `jobName`, is due or running. */
  async waitForJobs(jobName = '%'): Promise<void> {
    const query = sql`select from graphile_worker.jobs where task_identifier like ${jobName}
      and (locked_at is not null or (run_at <= now() and attempts < max_attempts)) limit 1`;
    while ((await this.database.execute(query)).rowCount) await setTimeout(JOB_POLL_INTERVAL_MS);
  }

  private async startPrimary(): Promise<void> {
    this.app = await this.startReplica();
    this.url = await this.app.getUrl();
  }
}
