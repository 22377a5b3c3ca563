import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { SECOND_MS } from '../clock/durations.js';
import { AppConfig } from '../config/app-config.js';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;

@Injectable()
export class ConnectionPool extends pg.Pool implements OnApplicationShutdown {
  constructor(config: AppConfig) {
    super({
      connectionString: config.databaseUrl,
      max: MAX_CONNECTION_COUNT,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // A database restart emits `error` on every connection; without listeners the process exits.
    const logger = new Logger(ConnectionPool.name);
    this.on('error', (error) => logger.warn(error));
    this.on('connect', (client) => client.on('error', (error) => logger.warn(error)));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.end();
  }
}
