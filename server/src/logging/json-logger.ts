import type { LoggerService } from '@nestjs/common';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { pino, type Level, type Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';
import { redactText, serializeError } from './serialize-error.js';

/** Writes Nest's log calls and one line a request as JSON. */
export class JsonLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: string) {
    this.logger = pino({ level, serializers: { err: serializeError } });
  }

  log(message: unknown, ...parameters: unknown[]): void {
    this.writeEntry('info', message, parameters);
  }

  warn(message: unknown, ...parameters: unknown[]): void {
    this.writeEntry('warn', message, parameters);
  }

  error(message: unknown, ...parameters: unknown[]): void {
    this.writeEntry('error', message, parameters);
  }

  /** Headers and query strings are omitted: they hold tokens and coordinates. */
  createRequestMiddleware(): HttpLogger {
    return pinoHttp({
      logger: this.logger,
      wrapSerializers: false,
      serializers: {
        req: ({ method, url }: IncomingMessage) => ({ method, path: url?.split('?')[0] }),
        res: ({ statusCode }: ServerResponse) => ({ statusCode }),
        err: serializeError,
      },
    });
  }

  private writeEntry(level: Level, message: unknown, parameters: unknown[]): void {
    // Nest passes the logger's context as the last parameter.
    const context = parameters.at(-1);
    if (message instanceof Error) this.logger[level]({ context, err: message }, message.name);
    else this.logger[level]({ context }, redactText(String(message)));
  }
}
