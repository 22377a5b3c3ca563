import {
  HttpStatus,
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Response } from 'express';
import { finished } from 'node:stream/promises';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { ApiError } from './api-error.js';
import { getSession } from './session.decorators.js';
import { UploadSlots } from './upload-slots.js';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
/** Allows for the form fields and part headers around the file. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;

/** Runs before the body is read. A waiting upload stays in its sender's TCP buffers. */
@Injectable()
export class UploadAdmissionInterceptor implements NestInterceptor {
  constructor(private readonly uploadSlots: UploadSlots) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    await checkContentLength(context.switchToHttp().getResponse<Response>());
    const userId = getSession(context).user.id;
    return from(this.uploadSlots.runUpload(userId, () => lastValueFrom(next.handle())));
  }
}

async function checkContentLength({ req: request, shouldKeepAlive }: Response): Promise<void> {
  const contentLength = Number(request.headers['content-length'] ?? 0);
  if (contentLength <= MAX_BODY_BYTES) return;
  // Closing a socket with unread data resets it, and the client would miss the response.
  if (!shouldKeepAlive) await finished(request.resume());
  throw new ApiError(
    HttpStatus.PAYLOAD_TOO_LARGE,
    'payload_too_large',
    `file must be at most ${MAX_UPLOAD_BYTES} bytes, received a body of ${contentLength}`,
  );
}
