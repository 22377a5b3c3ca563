import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { ExpressAdapter } from '@nestjs/platform-express';
import { SECOND_MS } from '../clock/durations.js';

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

/** Shutdown waits for requests in progress, which a stalled upload or paused video never ends. */
@Injectable()
export class DrainTimeout implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost<ExpressAdapter>) {}

  beforeApplicationShutdown(): void {
    const server = this.adapterHost.httpAdapter.getHttpServer();
    setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  }
}
