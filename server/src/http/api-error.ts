import { HttpException, HttpStatus } from '@nestjs/common';
import { z } from 'zod';

export const apiErrorSchema = z
  .object({ statusCode: z.int(), code: z.string(), message: z.string() })
  .meta({ id: 'ApiError' });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** `message` is technical; clients branch on `code` and choose their own words. */
export class ApiError extends HttpException {
  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
    cause?: unknown,
  ) {
    super(message, status, { cause });
  }
}

export type Dependency = 'database' | 'storage' | 'mail' | 'ffmpeg';

export class UnavailableError extends ApiError {
  constructor(dependency: Dependency, cause: unknown) {
    super(
      HttpStatus.SERVICE_UNAVAILABLE,
      `${dependency}_unavailable`,
      `${dependency} is unavailable`,
      cause,
    );
  }
}

/** Also the answer for another user's record, so that a response does not reveal its existence. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super(HttpStatus.NOT_FOUND, `${resourceName}_not_found`, `${resourceName} ${id} was not found`);
  }
}
