import { HttpStatus, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.js';
import { IS_PUBLIC_KEY, type AuthenticatedRequest } from '../http/session.decorators.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean | undefined>(IS_PUBLIC_KEY, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await this.sessionsService.resumeSession(token));
    if (!session) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'invalid_session',
        'bearer token is missing, expired or revoked',
      );
    }
    request.session = session;
    return true;
  }
}
