import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { Authenticator } from './authenticator.js';
import { CredentialCleanup } from './credential-cleanup.js';
import { SessionGuard } from './session.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [MailModule, UsersModule],
  controllers: [AuthController],
  providers: [
    SessionsService,
    SessionsRepository,
    SignInCodesService,
    SignInCodesRepository,
    CredentialCleanup,
    { provide: Authenticator, useExisting: SignInCodesService },
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [Authenticator, SessionsService, SignInCodesService],
})
export class AuthModule {}
