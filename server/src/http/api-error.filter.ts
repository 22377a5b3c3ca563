import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { isForeignKeyViolation, isTransientDatabaseError } from '../database/database-errors.js';
import { RateLimitError } from '../rate-limits/rate-limiter.js';
import { ApiError, UnavailableError, type ApiErrorBody } from './api-error.js';

/** Express's body parsers throw client errors of this shape. */
const parserErrorSchema = z.object({
  expose: z.literal(true),
  status: z.enum(HttpStatus),
  message: z.string(),
});

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    // A phone that loses its connection during an upload is not a server fault.
    if (response.req.readableAborted) return;

    const body = toErrorBody(error);
    if (body.statusCode >= 500) this.logger.error(error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) response.setHeader('Retry-After', error.retryAfterSeconds);
    response.status(body.statusCode).setHeader('Cache-Control', 'no-store').type('json').json(body);
  }
}

function toErrorBody(error: unknown): ApiErrorBody {
  if (error instanceof ApiError) {
    return { statusCode: error.getStatus(), code: error.code, message: error.message };
  }
  if (error instanceof HttpException) return createErrorBody(error.getStatus(), error.message);
  if (isForeignKeyViolation(error)) {
    return createErrorBody(
      HttpStatus.NOT_FOUND,
      'a referenced record was deleted during the request',
    );
  }
  if (isTransientDatabaseError(error)) return toErrorBody(new UnavailableError('database', error));
  const { data: parserError } = parserErrorSchema.safeParse(error);
  if (parserError) return createErrorBody(parserError.status, parserError.message);
  return createErrorBody(HttpStatus.INTERNAL_SERVER_ERROR, 'unexpected server error');
}

function createErrorBody(statusCode: number, message: string): ApiErrorBody {
  return { statusCode, code: HttpStatus[statusCode].toLowerCase(), message };
}
