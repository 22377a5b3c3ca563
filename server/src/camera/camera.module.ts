import { Logger, Module, type OnApplicationBootstrap } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { AppConfig } from '../config/app-config.js';
import { ImagingModule } from '../imaging/imaging.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { UsersModule } from '../users/users.module.js';
import { ZonesModule } from '../zones/zones.module.js';
import { AccountLinkingService } from './accounts/account-linking.service.js';
import { CameraAccountsRepository } from './accounts/camera-accounts.repository.js';
import { CameraTokensService } from './accounts/camera-tokens.service.js';
import { TokenCipher } from './accounts/token-cipher.js';
import { UnclaimedAccountsRepository } from './accounts/unclaimed-accounts.repository.js';
import { RingCallbacksController } from './callbacks/ring-callbacks.controller.js';
import { RING_CALLBACK_PATHS } from './callbacks/ring-callbacks.dto.js';
import { RingWebhooksRepository } from './callbacks/ring-webhooks.repository.js';
import { RingWebhooksService } from './callbacks/ring-webhooks.service.js';
import { CameraJobs } from './camera-jobs.js';
import { CameraController } from './camera.controller.js';
import { CameraDevicesService } from './capture/camera-devices.service.js';
import { CapturesRepository } from './capture/captures.repository.js';
import { CapturesService } from './capture/captures.service.js';
import { LinkPageController } from './link-page/link-page.controller.js';
import { LinkPageService } from './link-page/link-page.service.js';
import { CameraLinksRepository } from './links/camera-links.repository.js';
import { CameraLinksService } from './links/camera-links.service.js';
import { RingClient } from './ring/ring-client.js';
import { RingTransport } from './ring/ring-transport.js';

@Module({
  imports: [AuthModule, ImagingModule, PhotosModule, UsersModule, ZonesModule],
  controllers: [CameraController, LinkPageController, RingCallbacksController],
  providers: [
    AccountLinkingService,
    CameraAccountsRepository,
    CameraDevicesService,
    CameraJobs,
    CameraLinksRepository,
    CameraLinksService,
    CameraTokensService,
    CapturesRepository,
    CapturesService,
    LinkPageService,
    RingClient,
    RingTransport,
    RingWebhooksRepository,
    RingWebhooksService,
    TokenCipher,
    UnclaimedAccountsRepository,
  ],
})
export class CameraModule implements OnApplicationBootstrap {
  private readonly logger = new Logger(CameraModule.name);

  constructor(private readonly config: AppConfig) {}

  /** Logs the URLs that the operator registers with Ring. */
  onApplicationBootstrap(): void {
    if (!this.config.ring) return;
    for (const [name, path] of Object.entries(RING_CALLBACK_PATHS)) {
      this.logger.log(`Ring ${name} URL: ${this.config.ring.publicBaseUrl}${path}`);
    }
  }
}
