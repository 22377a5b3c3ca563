import type { ValueProvider } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Expo } from 'expo-server-sdk';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createApp } from '../../dev/create-app.js';
import { dropDatabase } from '../../dev/database-administration.js';
import { createDevelopmentConfig } from '../../dev/development-config.js';
import { FakeClock } from '../../dev/fake-clock.js';
import { MockPushServer } from '../../dev/mock-push-server.js';
import { MockSmtpServer } from '../../dev/mock-smtp-server.js';
import { TestAuthenticator } from '../../dev/test-authenticator.js';
import type { SessionRequest } from '../../src/auth/auth.dto.js';
import { Authenticator } from '../../src/auth/authenticator.js';
import { Clock } from '../../src/clock/clock.js';
import type { Environment } from '../../src/config/parse-settings.js';
import { Database } from '../../src/database/database.js';
import { TestClient } from './test-client.js';
import { createTestDatabase } from './test-database.js';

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

/** The whole application on a loopback port, with its own database, media directory and mailbox. */
export class TestServer {
  readonly clock = new FakeClock();
  readonly smtpServer = new MockSmtpServer();
  readonly pushServer = new MockPushServer();
  // Assigned by `start`, so that a test file can declare its server before `beforeAll` runs.
  app!: NestExpressApplication;
  url!: string;
  databaseUrl!: string;
  mediaDirectory!: string;
  private smtpUrl!: string;
  private options!: TestServerOptions;

  get database(): Database {
    return this.app.get(Database);
  }

  async start(options: TestServerOptions = {}): Promise<this> {
    this.options = options;
    this.databaseUrl = await createTestDatabase();
    this.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'yardlapse-media-'));
    this.smtpUrl = await this.smtpServer.start();
    await this.pushServer.start();
    await this.startPrimary();
    return this;
  }

  async restart(): Promise<void> {
    await this.app.close();
    await this.startPrimary();
  }

  async stop(): Promise<void> {
    await this.app.close();
    await this.smtpServer.stop();
    await this.pushServer.stop();
    await dropDatabase(this.databaseUrl);
    await rm(this.mediaDirectory, { recursive: true, force: true });
  }

  /** Starts another instance on the same database, media and clock. The caller closes it. */
  async startReplica(): Promise<NestExpressApplication> {
    const { environment, overrides = [], useEmailSignIn, port = 0, configureApp } = this.options;
    const config = createDevelopmentConfig({
      DATABASE_URL: this.databaseUrl,
      MEDIA_DIRECTORY: this.mediaDirectory,
      SMTP_URL: this.smtpUrl,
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

  /** The keys of all stored files. */
  async listMediaFiles(): Promise<string[]> {
    const entries = await readdir(this.mediaDirectory, { recursive: true });
    return entries.filter((entry) => path.extname(entry) !== '').sort();
  }

  /** With job workers on, resolves when no job is due or running. */
  async waitForJobs(): Promise<void> {
    const query = `select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`;
    while ((await this.database.execute(query)).rowCount) await setTimeout(JOB_POLL_INTERVAL_MS);
  }

  private async startPrimary(): Promise<void> {
    this.app = await this.startReplica();
    this.url = await this.app.getUrl();
  }
}
