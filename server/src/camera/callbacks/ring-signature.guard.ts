import {
  HttpStatus,
  Injectable,
  type CanActivate,
  type ExecutionContext,
  type RawBodyRequest,
} from '@nestjs/common';
import type { Request } from 'express';
import { AppConfig } from '../../config/app-config.js';
import { ApiError } from '../../http/api-error.js';
import { requireRingConfig } from '../ring/require-ring-config.js';
import { isWebhookSignatureValid } from '../ring/ring-signatures.js';

@Injectable()
export class RingSignatureGuard implements CanActivate {
  constructor(private readonly config: AppConfig) {}

  canActivate(context: ExecutionContext): boolean {
    const { hmacKey } = requireRingConfig(this.config);
    const request = context.switchToHttp().getRequest<RawBodyRequest<Request>>();
    const signature = request.get('X-Signature') ?? '';
    if (!request.rawBody || !isWebhookSignatureValid(signature, request.rawBody, hmacKey)) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'invalid_signature',
        'X-Signature does not match the body',
      );
    }
    return true;
  }
}
