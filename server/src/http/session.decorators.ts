import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';
import type { User } from '../database/schema/users.js';

export const IS_PUBLIC_KEY = 'isPublic';

export interface ActiveSession {
  id: string;
  user: User;
}

export interface AuthenticatedRequest extends Request {
  session: ActiveSession;
}

/** Every route needs a session unless it has this decorator. */
export function PublicRoute(): MethodDecorator {
  return applyDecorators(
    SetMetadata(IS_PUBLIC_KEY, true),
    ApiOperation({ security: [] }, { overrideExisting: false }),
  );
}

export function getSession(context: ExecutionContext): ActiveSession {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().session;
}

export const CurrentSession = createParamDecorator((_data, context) => getSession(context));

export const CurrentUser = createParamDecorator((_data, context) => getSession(context).user);
