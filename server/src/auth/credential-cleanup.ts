import { Injectable, type OnModuleInit } from '@nestjs/common';
import { deleteExpiredCredentialsJob } from '../jobs/definitions/maintenance.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { RateLimiter } from '../rate-limits/rate-limiter.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Injectable()
export class CredentialCleanup implements OnModuleInit {
  constructor(
    private readonly jobRegistry: JobRegistry,
    private readonly sessionsService: SessionsService,
    private readonly signInCodesService: SignInCodesService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  onModuleInit(): void {
    this.jobRegistry.registerHandler(deleteExpiredCredentialsJob, async () => {
      await this.sessionsService.deleteExpiredSessions();
      await this.signInCodesService.deleteExpiredCodes();
      await this.rateLimiter.deleteExpiredCounters();
    });
  }
}
