import { Body, Controller, Delete, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { EmptyResponse, JsonResponse } from '../http/route.decorators.js';
import { CurrentSession, PublicRoute, type ActiveSession } from '../http/session.decorators.js';
import {
  codeRequestSchema,
  sessionRequestSchema,
  sessionSchema,
  type CodeRequest,
  type SessionRequest,
} from './auth.dto.js';
import { SessionsService, type NewSession } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly sessionsService: SessionsService,
    private readonly signInCodesService: SignInCodesService,
  ) {}

  @Post('codes')
  @PublicRoute()
  @EmptyResponse()
  sendSignInCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.signInCodesService.sendCode(request.email, clientAddress);
  }

  @Post('session')
  @PublicRoute()
  @ApiBody({ required: false })
  @JsonResponse(sessionSchema, HttpStatus.CREATED)
  createSession(
    @Body({ schema: sessionRequestSchema.optional() }) request: SessionRequest | undefined,
    @Ip() clientAddress: string,
  ): Promise<NewSession> {
    return this.sessionsService.createSession(request ?? {}, clientAddress);
  }

  @Delete('session')
  @EmptyResponse()
  deleteSession(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.sessionsService.deleteSession(session.id);
  }
}
