import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import {
  captureSnapshotJob,
  enqueueDueCapturesJob,
  maintainCameraAccountsJob,
  refreshCameraTokensJob,
} from '../jobs/definitions/camera.jobs.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { AccountLinkingService } from './accounts/account-linking.service.js';
import { CameraTokensService } from './accounts/camera-tokens.service.js';
import { RingWebhooksService } from './callbacks/ring-webhooks.service.js';
import { CapturesService } from './capture/captures.service.js';

@Injectable()
export class CameraJobs implements OnModuleInit {
  constructor(
    private readonly config: AppConfig,
    private readonly registry: JobRegistry,
    private readonly capturesService: CapturesService,
    private readonly tokensService: CameraTokensService,
    private readonly linkingService: AccountLinkingService,
    private readonly webhooksService: RingWebhooksService,
  ) {}

  onModuleInit(): void {
    if (!this.config.ring) return;
    this.registry.registerHandler(enqueueDueCapturesJob, () =>
      this.capturesService.enqueueDueCaptures(),
    );
    this.registry.registerHandler(captureSnapshotJob, ({ linkId }, { signal }) =>
      this.capturesService.runDueAttempt(linkId, signal),
    );
    this.registry.registerHandler(refreshCameraTokensJob, ({ userId }) =>
      this.tokensService.refreshTokensIfDue(userId),
    );
    this.registry.registerHandler(maintainCameraAccountsJob, async () => {
      await this.tokensService.enqueueDueRefreshes();
      await this.linkingService.deleteExpiredUnclaimedAccounts();
      await this.webhooksService.deleteExpiredRequestIds();
    });
  }
}
