/** A failure with a `code` that `describeError` puts in the gardener's words. */
export class AppError extends Error {
  readonly code: string;
  /** The HTTP status; undefined when no response arrived or no request was made. */
  readonly status: number | undefined;

  constructor(code: string, message: string, options: { status?: number; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = options.status;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unexpected_error';
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof AppError ? error.status : undefined;
}

export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === undefined) return getErrorCode(error) === 'network_error';
  return status === 408 || status === 429 || status >= 500;
}
