import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Pool } from 'undici';

/** How the mock answers a push to a token. */
export type PushOutcome =
  | 'delivered'
  | 'unregistered_ticket'
  | 'unregistered_receipt'
  | 'rate_limited_receipt'
  | 'pending_receipt'
  | 'service_unavailable';

const UNREGISTERED_ERROR = {
  status: 'error',
  message: 'not a registered push notification recipient',
  details: { error: 'DeviceNotRegistered' },
} as const;

const RECEIPT_BY_OUTCOME: Partial<Record<PushOutcome, ExpoPushReceipt>> = {
  delivered: { status: 'ok' },
  unregistered_receipt: UNREGISTERED_ERROR,
  rate_limited_receipt: {
    status: 'error',
    message: 'too many messages',
    details: { error: 'MessageRateExceeded' },
  },
};

/** Expo's push API on a loopback port. `GET /messages` lists what it has received. */
export class MockPushServer {
  private readonly messages: ExpoPushMessage[] = [];
  private readonly outcomeByToken = new Map<string, PushOutcome>();
  private readonly tokenByTicketId = new Map<string, string>();
  private readonly server = createServer(this.createRequestHandler());

  constructor(private readonly onMessage?: (message: ExpoPushMessage) => void) {}

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Returns the server's URL. The default `port` is any free one. */
  async start(port = 0): Promise<string> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    return this.url;
  }

  async stop(): Promise<void> {
    await once(this.server.close(), 'close');
  }

  /** The real SDK, with a connection pool that can reach only this server. */
  createClient(): Expo {
    return new Expo({ httpAgent: new Pool(this.url) });
  }

  listMessages(token?: string): ExpoPushMessage[] {
    return this.messages.filter((message) => token === undefined || message.to === token);
  }

  setOutcome(token: string, outcome: PushOutcome): void {
    this.outcomeByToken.set(token, outcome);
  }

  private createRequestHandler(): express.Express {
    const app = express().use(express.json());
    app.get('/messages', (_request, response) => response.json(this.messages));
    app.post('/--/api/v2/push/send', (request, response) => {
      const messages = request.body as ExpoPushMessage[];
      if (messages.some(({ to }) => this.getOutcome(String(to)) === 'service_unavailable')) {
        response.sendStatus(503);
      } else {
        response.json({ data: messages.map((message) => this.acceptMessage(message)) });
      }
    });
    app.post('/--/api/v2/push/getReceipts', (request, response) => {
      const { ids } = request.body as { ids: string[] };
      response.json({ data: Object.fromEntries(ids.map((id) => [id, this.findReceipt(id)])) });
    });
    return app;
  }

  private acceptMessage(message: ExpoPushMessage): ExpoPushTicket {
    this.messages.push(message);
    this.onMessage?.(message);
    const token = String(message.to);
    if (this.getOutcome(token) === 'unregistered_ticket') return UNREGISTERED_ERROR;
    const id = randomUUID();
    this.tokenByTicketId.set(id, token);
    return { status: 'ok', id };
  }

  private findReceipt(ticketId: string): ExpoPushReceipt | undefined {
    const token = this.tokenByTicketId.get(ticketId);
    return token === undefined ? undefined : RECEIPT_BY_OUTCOME[this.getOutcome(token)];
  }

  private getOutcome(token: string): PushOutcome {
    return this.outcomeByToken.get(token) ?? 'delivered';
  }
}
