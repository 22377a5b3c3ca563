import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '../clock/durations.js';
import { AppConfig } from '../config/app-config.js';
import { createClientConfig } from './with-connection.js';

/** An aborted job may still hold a connection. PostgreSQL rolls its transaction back at exit. */
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

@Injectable()
export class ConnectionPool extends pg.Pool implements OnApplicationShutdown {
  constructor(config: AppConfig) {
    super({ ...createClientConfig(config.databaseUrl), max: config.databasePoolSize });
    // A database restart emits `error` on every connection; without listeners the process exits.
    const logger = new Logger(ConnectionPool.name);
    this.on('error', (error) => logger.warn(error));
    this.on('connect', (client) => client.on('error', (error) => logger.warn(error)));
  }

  async onApplicationShutdown(): Promise<void> {
    await pTimeout(this.end(), { milliseconds: CLOSE_TIMEOUT_MS, message: false });
  }
}
