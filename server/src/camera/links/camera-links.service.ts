import { HttpStatus, Injectable } from '@nestjs/common';
import { Clock } from '../../clock/clock.js';
import { AppConfig } from '../../config/app-config.js';
import { Database, type Executor } from '../../database/database.js';
import type { PageRequest } from '../../database/keyset.js';
import type { CameraLink } from '../../database/schema/camera.js';
import type { User } from '../../database/schema/users.js';
import { ApiError, NotFoundError } from '../../http/api-error.js';
import { toPage, type Page } from '../../http/pagination.js';
import { ZonesService } from '../../zones/zones.service.js';
import { CameraAccountsRepository } from '../accounts/camera-accounts.repository.js';
import { CameraNotConnectedError } from '../camera-errors.js';
import type {
  CameraDeviceDto,
  CameraLinkDto,
  CameraLinkPage,
  CameraLinkSettings,
} from '../camera.dto.js';
import { CameraDevicesService } from '../capture/camera-devices.service.js';
import { planFirstAttempt } from '../capture/capture-schedule.js';
import {
  CameraLinksRepository,
  type CameraLinkSummary,
  type NewCameraLink,
} from './camera-links.repository.js';

const DEFAULT_CAPTURE_TIME = '12:00';

type DeviceFields = Pick<NewCameraLink, 'deviceId' | 'deviceName' | 'status' | 'lastFailure'>;

@Injectable()
export class CameraLinksService {
  constructor(
    private readonly config: AppConfig,
    private readonly database: Database,
    private readonly repository: CameraLinksRepository,
    private readonly accounts: CameraAccountsRepository,
    private readonly devicesService: CameraDevicesService,
    private readonly zonesService: ZonesService,
    private readonly clock: Clock,
  ) {}

  async listLinks(userId: string, request: PageRequest): Promise<CameraLinkPage> {
    const account = await this.accounts.findAccount(userId);
    const rows = await this.repository.listSummaries(userId, request);
    const page = toPage(rows, request, (link) => ({ time: link.createdAt, id: link.id }));
    return {
      ...page,
      items: page.items.map(toCameraLinkDto),
      isAvailable: this.config.ring !== null,
      account: account
        ? { tokenRef: account.id, status: account.encryptedTokens ? 'active' : 'expired' }
        : null,
    };
  }

  async listDevices(userId: string): Promise<Page<CameraDeviceDto>> {
    const cameras = await this.devicesService.listCameras(userId);
    const links = await this.repository.listLinks(this.database, userId);
    const items = cameras.map((camera) => ({
      ...camera,
      linkId: links.find((link) => link.deviceId === camera.id)?.id ?? null,
    }));
    return { items, nextCursor: null };
  }

  /** Creates the link or changes it. Ring is called only for a new `settings.deviceId`. */
  async saveLink(user: User, linkId: string, settings: CameraLinkSettings): Promise<CameraLinkDto> {
    if (settings.zoneId) await this.zonesService.getZone(user.id, settings.zoneId);
    const link = await this.findSummary(user.id, linkId);
    const deviceFields = await this.resolveDevice(
      user.id,
      settings.deviceId ?? link?.deviceId,
      link,
    );
    const schedule = {
      captureTime: settings.captureTime ?? link?.captureTime ?? DEFAULT_CAPTURE_TIME,
      timeZone: settings.timeZone ?? link?.timeZone ?? user.timeZone,
    };
    const now = this.clock.now();
    const values = {
      id: linkId,
      userId: user.id,
      zoneId: settings.zoneId,
      createdAt: link?.createdAt ?? now,
      ...deviceFields,
      ...schedule,
      ...planFirstAttempt(schedule, now, link?.lastCaptureAt ?? null),
    };

    await this.database.transaction(async (transaction) => {
      const account = await this.accounts.lockAccount(transaction, user.id);
      if (!account) throw new CameraNotConnectedError();
      assertNoConflict(values, await this.repository.listLinks(transaction, user.id));
      await this.repository.upsertLink(transaction, { ...values, accountId: account.id });
    });

    const savedLink = await this.findSummary(user.id, linkId);
    if (!savedLink) throw new NotFoundError('camera_link', linkId);
    return toCameraLinkDto(savedLink);
  }

  /** Deleting the last link also deletes the account and its tokens. */
  async deleteLink(userId: string, linkId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, userId);
      const links = await this.repository.listLinks(transaction, userId);
      const link = links.find(({ id }) => id === linkId);
      if (!link) throw new NotFoundError('camera_link', linkId);
      await this.repository.deleteLink(transaction, link);
      if (links.length === 1) await this.accounts.deleteAccount(transaction, userId);
    });
  }

  /** Restarts the schedules after a reconnection; Ring withholds the images from before it. */
  async resumeLinks(transaction: Executor, userId: string): Promise<void> {
    for (const link of await this.repository.listLinks(transaction, userId)) {
      await this.repository.updateLink(transaction, link, {
        status: 'active',
        lastFailure: null,
        ...planFirstAttempt(link, this.clock.now(), link.lastCaptureAt),
      });
    }
  }

  private async findSummary(
    userId: string,
    linkId: string,
  ): Promise<CameraLinkSummary | undefined> {
    return (await this.repository.listSummaries(userId, { linkId, limit: 1 })).at(0);
  }

  private async resolveDevice(
    userId: string,
    deviceId: string | undefined,
    link: CameraLink | undefined,
  ): Promise<DeviceFields> {
    if (!deviceId) {
      throw new ApiError(
        HttpStatus.NOT_FOUND,
        'camera_link_not_found',
        'link does not exist; deviceId is required to create it',
      );
    }
    if (deviceId === link?.deviceId) return { deviceId, deviceName: link.deviceName };
    const camera = await this.devicesService.getCamera(userId, deviceId);
    return { deviceId, deviceName: camera.name, status: 'active', lastFailure: null };
  }
}

function assertNoConflict(
  { id, deviceId, zoneId }: Pick<CameraLink, 'id' | 'deviceId' | 'zoneId'>,
  links: CameraLink[],
): void {
  const otherLinks = links.filter((link) => link.id !== id);
  if (otherLinks.some((link) => link.deviceId === deviceId)) {
    throw new ApiError(
      HttpStatus.CONFLICT,
      'camera_already_linked',
      `device ${deviceId} has a link`,
    );
  }
  if (zoneId && otherLinks.some((link) => link.zoneId === zoneId)) {
    throw new ApiError(HttpStatus.CONFLICT, 'zone_has_camera', `zone ${zoneId} has a camera`);
  }
}

function toCameraLinkDto(link: CameraLinkSummary): CameraLinkDto {
  const isScheduled = link.zoneId !== null && !link.isExpired;
  return {
    ...link,
    tokenRef: link.accountId,
    status: link.isExpired ? 'expired' : link.status,
    lastCaptureAt: link.lastCaptureAt?.toISOString() ?? null,
    nextCaptureAt: isScheduled ? link.nextAttemptAt.toISOString() : null,
  };
}
