import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  Param,
  Post,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import type { PageRequest } from '../database/keyset.js';
import type { User } from '../database/schema/users.js';
import { MediaResponse } from '../http/media-response.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import type { RateLimit } from '../rate-limits/rate-limiter.js';
import { UserRateLimit } from '../rate-limits/user-rate-limit.guard.js';
import { AccountLinkingService } from './accounts/account-linking.service.js';
import {
  cameraConnectionSchema,
  cameraDevicePageSchema,
  cameraLinkPageSchema,
  cameraLinkSchema,
  cameraLinkSettingsSchema,
  connectionRequestSchema,
  deviceIdSchema,
  type CameraConnection,
  type CameraDeviceDto,
  type CameraLinkDto,
  type CameraLinkPage,
  type CameraLinkSettings,
  type ConnectionRequest,
} from './camera.dto.js';
import { CameraDevicesService } from './capture/camera-devices.service.js';
import { CameraLinksService } from './links/camera-links.service.js';

/** All users share Ring's request quota. */
const RING_REQUESTS: RateLimit = { name: 'ring-requests', maxPerHour: 600 };

@Controller('camera')
export class CameraController {
  constructor(
    private readonly linkingService: AccountLinkingService,
    private readonly linksService: CameraLinksService,
    private readonly devicesService: CameraDevicesService,
  ) {}

  @Get('links')
  @JsonResponse(cameraLinkPageSchema)
  listCameraLinks(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<CameraLinkPage> {
    return this.linksService.listLinks(user.id, page);
  }

  @Post('link')
  @UserRateLimit(RING_REQUESTS)
  @ApiBody({ required: false })
  @JsonResponse(cameraConnectionSchema)
  linkCameraAccount(
    @CurrentUser() user: User,
    @Body({ schema: connectionRequestSchema.optional() }) request: ConnectionRequest | undefined,
  ): Promise<CameraConnection> {
    return this.linkingService.linkAccount(user, request ?? {});
  }

  @Delete('account')
  @EmptyResponse()
  disconnectCameraAccount(@CurrentUser() user: User): Promise<void> {
    return this.linkingService.disconnectAccount(user.id);
  }

  @Get('devices')
  @UserRateLimit(RING_REQUESTS)
  @JsonResponse(cameraDevicePageSchema)
  listCameraDevices(@CurrentUser() user: User): Promise<Page<CameraDeviceDto>> {
    return this.linksService.listDevices(user.id);
  }

  @Get('devices/:deviceId/image')
  @UserRateLimit(RING_REQUESTS)
  @Header('Cache-Control', 'no-store')
  @MediaResponse('image/jpeg')
  async getCameraImage(
    @CurrentUser() user: User,
    @Param('deviceId', { schema: deviceIdSchema }) deviceId: string,
  ): Promise<StreamableFile> {
    const content = await this.devicesService.fetchPreview(user.id, deviceId);
    return new StreamableFile(content, { type: 'image/jpeg' });
  }

  @Put('link/:id')
  @UserRateLimit(RING_REQUESTS)
  @JsonResponse(cameraLinkSchema)
  saveCameraLink(
    @CurrentUser() user: User,
    @IdParam() linkId: string,
    @Body({ schema: cameraLinkSettingsSchema }) settings: CameraLinkSettings,
  ): Promise<CameraLinkDto> {
    return this.linksService.saveLink(user, linkId, settings);
  }

  @Delete('link/:id')
  @EmptyResponse()
  deleteCameraLink(@CurrentUser() user: User, @IdParam() linkId: string): Promise<void> {
    return this.linksService.deleteLink(user.id, linkId);
  }
}
