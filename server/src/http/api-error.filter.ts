import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import pg from 'pg';
import { z } from 'zod';
import { RateLimitError } from '../rate-limits/rate-limiter.js';
import { ApiError, type ApiErrorBody } from './api-error.js';

const FOREIGN_KEY_VIOLATION = '23503';

/** Express middleware, such as the body parser, throws client errors of this shape. */
const middlewareErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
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
  const { data: middlewareError } = middlewareErrorSchema.safeParse(error);
  if (middlewareError) return createErrorBody(middlewareError.status, middlewareError.message);
  return createErrorBody(HttpStatus.INTERNAL_SERVER_ERROR, 'unexpected server error');
}

function createErrorBody(statusCode: number, message: string): ApiErrorBody {
  return { statusCode, code: HttpStatus[statusCode].toLowerCase(), message };
}

function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === FOREIGN_KEY_VIOLATION
  );
}
