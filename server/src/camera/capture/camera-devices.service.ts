import { Injectable } from '@nestjs/common';
import { Clock } from '../../clock/clock.js';
import { addMilliseconds, DAY_MS } from '../../clock/durations.js';
import { ImagingService } from '../../imaging/imaging.service.js';
import { CameraTokensService } from '../accounts/camera-tokens.service.js';
import { CameraError, getFailure } from '../camera-errors.js';
import { RingClient, type RingImage, type TimeRange } from '../ring/ring-client.js';
import type { RingCamera } from '../ring/ring-responses.js';

/** The longest range that Ring accepts. */
const PREVIEW_RANGE_MS = DAY_MS;

/** Reads a user's cameras and their images from Ring. Stores nothing. */
@Injectable()
export class CameraDevicesService {
  constructor(
    private readonly tokensService: CameraTokensService,
    private readonly ringClient: RingClient,
    private readonly imaging: ImagingService,
    private readonly clock: Clock,
  ) {}

  listCameras(userId: string): Promise<RingCamera[]> {
    return this.tokensService.callWithTokens(userId, (tokens) =>
      this.ringClient.listCameras(tokens),
    );
  }

  /** The ownership check of every route that takes a device ID. */
  async getCamera(userId: string, deviceId: string): Promise<RingCamera> {
    const camera = (await this.listCameras(userId)).find(({ id }) => id === deviceId);
    if (!camera) throw new CameraError('removed', `Ring account has no camera ${deviceId}`);
    return camera;
  }

  async fetchLatestImage(userId: string, deviceId: string, range: TimeRange): Promise<RingImage> {
    const camera = await this.getCamera(userId, deviceId);
    if (camera.isEncrypted) throw new CameraError('encrypted', `camera ${deviceId} is encrypted`);
    try {
      // An offline camera may have stored an image before it lost its connection.
      return await this.downloadImage(userId, camera, range);
    } catch (error) {
      const isImageMissing = ['no_recent_image', 'unavailable'].includes(getFailure(error));
      if (camera.isOnline || !isImageMissing) throw error;
      throw new CameraError('offline', `camera ${deviceId} is offline`, error);
    }
  }

  async fetchPreview(userId: string, deviceId: string): Promise<Buffer> {
    const end = this.clock.now();
    const start = addMilliseconds(end, -PREVIEW_RANGE_MS);
    const { bytes } = await this.fetchLatestImage(userId, deviceId, { start, end });
    const { content } = await this.imaging.normalizeImage(bytes).catch((cause: unknown) => {
      throw new CameraError(
        'invalid_image',
        `image of camera ${deviceId} cannot be decoded`,
        cause,
      );
    });
    return content;
  }

  private downloadImage(userId: string, camera: RingCamera, range: TimeRange): Promise<RingImage> {
    return this.tokensService.callWithTokens(userId, (tokens, { linkedAt }) => {
      const start = linkedAt > range.start ? linkedAt : range.start;
      if (start >= range.end) throw new CameraError('no_recent_image', 'time range is empty');
      return this.ringClient.downloadLatestImage(tokens, camera, { start, end: range.end });
    });
  }
}
