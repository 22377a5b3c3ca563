import axios, { AxiosError, getAdapter } from 'axios';
import { setTimeout } from 'node:timers/promises';
import { HttpClient } from '@/service/api/HttpClient';
import { SyncEngine } from '@/service/sync/SyncEngine';
import { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';

export const FAULTS = [
  'droppedRequest',
  'lostResponse',
  500,
  503,
  401,
  'killedAfterSending',
] as const;

const sendOverHttp = getAdapter('http');
const suspendForever = () => new Promise(() => undefined);

/** The app's real queue and HTTP client, with a fault injected into each request. */
export class FaultyPhone {
  /** Photo IDs in the order in which the server first stored them. */
  readonly storedPhotoIds = new Set<string>();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly documentStore: MemoryFileStore;
  engine: SyncEngine;
  private process = { isAlive: false };

  constructor(
    private readonly options: {
      baseUrl: string;
      token: string;
      jpeg: Buffer;
      faults: Iterator<unknown>;
    },
  ) {
    this.documentStore = new MemoryFileStore(new Blob([options.jpeg]));
  }

  /** Nothing that the previous process was doing reaches storage or the network afterwards. */
  async restartApp() {
    this.process.isAlive = false;
    const process = (this.process = { isAlive: true, needsRestart: false });
    const bindToProcess = (store) =>
      new Proxy(store, {
        get: (target, name) => (process.isAlive ? target[name].bind(target) : suspendForever),
      });
    const storage = {
      keyValueStore: bindToProcess(this.keyValueStore),
      documentStore: bindToProcess(this.documentStore),
    };

    axios.defaults.adapter = (config) =>
      process.isAlive ? this.sendWithFault(config, process) : suspendForever();
    const http = new HttpClient(this.options.baseUrl, {
      token: this.options.token,
      onUnauthorized: () => (process.needsRestart = true),
    });
    this.engine = new SyncEngine(storage, http, 'user');
    await this.engine.outbox.recoverOrphanedFiles();
  }

  /** Lets the queue work for a moment, without waiting for its backoff. */
  async runQueue(durationMs: number) {
    if (this.process.needsRestart) await this.restartApp();
    this.engine.processor.resumeSending();
    await setTimeout(durationMs);
  }

  async drainQueue() {
    const isUnsent = ({ state }) => state === 'pending' || state === 'sending';
    while (this.engine.queue.getOperations().some(isUnsent)) await this.runQueue(5);
    this.engine.processor.pauseSending();
  }

  private async sendWithFault(config, process) {
    const fault = this.options.faults.next().value;
    if (fault === 'droppedRequest') throw new AxiosError(fault);
    if (typeof fault === 'number')
      throw new AxiosError('injected', undefined, config, null, { status: fault, data: {} });

    const response = await sendOverHttp(config);
    if (config.url === '/photos') this.storedPhotoIds.add(JSON.parse(response.data).id);
    if (fault === 'lostResponse') throw new AxiosError(fault);
    if (fault !== 'killedAfterSending') return response;
    process.needsRestart = true;
    return suspendForever();
  }
}
