import type { CameraService } from '@/service/api/camera.service';
import { AppError } from '@/service/AppError';
import type {
  CameraAccount,
  CameraDevice,
  CameraLink,
  CameraLinkPage,
  CameraLinkSettings,
} from '@/types/api.generated';

const TOKEN_REF = 'fake-token-ref';

const DEVICES = [
  { id: 'garden', name: 'Garden camera', isOnline: true, isEncrypted: false },
  { id: 'gate', name: 'Gate camera', isOnline: false, isEncrypted: false },
  { id: 'door', name: 'Door camera', isOnline: true, isEncrypted: true },
];

/** An in-memory camera account that starts `active`, `expired` or, with null, not connected. */
export class FakeCameraService implements CameraService {
  private readonly linkById = new Map<string, CameraLink>();

  constructor(private status: CameraAccount['status'] | null) {}

  async listLinks(): Promise<CameraLinkPage> {
    const account = this.status && { tokenRef: TOKEN_REF, status: this.status };
    return { items: [...this.linkById.values()], nextCursor: null, isAvailable: true, account };
  }

  async startConnection(): Promise<null> {
    this.status = 'active';
    return null;
  }

  async disconnectAccount(): Promise<void> {
    this.status = null;
    this.linkById.clear();
  }

  async listDevices(): Promise<CameraDevice[]> {
    const links = [...this.linkById.values()];
    return DEVICES.map((device) => ({
      ...device,
      linkId: links.find(({ deviceId }) => deviceId === device.id)?.id ?? null,
    }));
  }

  async saveLink(
    id: string,
    { deviceId, zoneId, captureTime = '12:00' }: CameraLinkSettings,
  ): Promise<CameraLink> {
    const device = DEVICES.find((candidate) => candidate.id === deviceId);
    if (!device) throw new AppError('camera_removed', `device ${deviceId} does not exist`);
    const link: CameraLink = {
      id,
      userId: 'fake-user',
      deviceId: device.id,
      deviceName: device.name,
      zoneId,
      zoneName: null,
      captureTime,
      timeZone: 'UTC',
      tokenRef: TOKEN_REF,
      status: 'active',
      lastFailure: null,
      lastCaptureAt: null,
      lastPhotoId: null,
      nextCaptureAt: null,
    };
    this.linkById.set(id, link);
    return link;
  }

  async deleteLink(id: string): Promise<void> {
    this.linkById.delete(id);
    if (this.linkById.size === 0) this.status = null;
  }

  async fetchLatestImage(deviceId: string): Promise<string> {
    throw new AppError('camera_no_recent_image', `fake device ${deviceId} has no image`);
  }
}
