import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { dropDatabase } from '../../dev/database-administration.js';
import { MockPushServer } from '../../dev/mock-push-server.js';
import { MockSmtpServer } from '../../dev/mock-smtp-server.js';
import type { Environment } from '../../src/config/parse-settings.js';
import { createEmailAddress, readBody, TestClient } from './test-client.js';
import { createTestDatabase } from './test-database.js';

/** What a server depends on: its own database, media directory, mailbox and push service. */
export class TestEnvironment {
  readonly smtpServer = new MockSmtpServer();
  readonly pushServer = new MockPushServer();
  // Assigned by `start`, so that a test file can declare its instance before `beforeAll` runs.
  databaseUrl!: string;
  mediaDirectory!: string;
  private smtpUrl!: string;

  async start(): Promise<this> {
    this.databaseUrl = await createTestDatabase();
    this.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'yardlapse-media-'));
    this.smtpUrl = await this.smtpServer.start();
    await this.pushServer.start();
    return this;
  }

  async stop(): Promise<void> {
    await this.smtpServer.stop();
    await this.pushServer.stop();
    await dropDatabase(this.databaseUrl);
    await rm(this.mediaDirectory, { recursive: true, force: true });
  }

  /** With these, a server listens on a free port and reaches nothing beyond loopback. */
  getSettings(): Environment {
    return {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: this.databaseUrl,
      // Three test files of three servers each stay within PostgreSQL's default 100 connections.
      DATABASE_POOL_SIZE: '10',
      MEDIA_DIRECTORY: this.mediaDirectory,
      SMTP_URL: this.smtpUrl,
      MAIL_FROM: 'Yardlapse <yardlapse@example.com>',
      EXPO_BASE_URL: this.pushServer.url,
    };
  }

  /** Signs in as production users do, with a mailed code. */
  async signInByEmail(serverUrl: string, email = createEmailAddress()): Promise<TestClient> {
    await readBody(supertest(serverUrl).post('/auth/codes').send({ email }));
    return TestClient.signIn(serverUrl, { email, code: this.smtpServer.getLatestCode(email) });
  }

  /** The keys of all stored files. */
  async listMediaFiles(): Promise<string[]> {
    const entries = await readdir(this.mediaDirectory, { recursive: true });
    return entries.filter((entry) => path.extname(entry) !== '').sort();
  }
}
