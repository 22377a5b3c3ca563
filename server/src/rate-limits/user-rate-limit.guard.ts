import {
  applyDecorators,
  Injectable,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { getSession } from '../http/session.decorators.js';
import { RateLimiter, type RateLimit } from './rate-limiter.js';

const RateLimitMetadata = Reflector.createDecorator<RateLimit>();

@Injectable()
class UserRateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const limit = this.reflector.get(RateLimitMetadata, context.getHandler());
    await this.rateLimiter.consumeRequest(limit, getSession(context).user.id);
    return true;
  }
}

/** Limits an expensive route for each user, before its upload is read. */
export function UserRateLimit(limit: RateLimit): MethodDecorator {
  return applyDecorators(RateLimitMetadata(limit), UseGuards(UserRateLimitGuard));
}
