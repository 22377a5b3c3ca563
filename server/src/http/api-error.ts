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

/** Also the answer for another user's record, so that a response does not reveal its existence. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super(HttpStatus.NOT_FOUND, `${resourceName}_not_found`, `${resourceName} ${id} was not found`);
  }
}
