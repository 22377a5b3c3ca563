import { fromByteArray } from 'base64-js';
import type {
  CameraDevice,
  CameraLink,
  CameraLinkPage,
  CameraLinkSettings,
} from '@/types/api.generated';
import type { HttpClient } from './HttpClient';

export interface CameraService {
  listLinks(): Promise<CameraLinkPage>;
  /** Returns the page where the user allows access, or null when none is needed. */
  startConnection(): Promise<string | null>;
  disconnectAccount(): Promise<void>;
  listDevices(): Promise<CameraDevice[]>;
  saveLink(linkId: string, settings: CameraLinkSettings): Promise<CameraLink>;
  deleteLink(linkId: string): Promise<void>;
  /** Returns a data URI. The image is not stored. */
  fetchLatestImage(deviceId: string): Promise<string>;
}

export class HttpCameraService implements CameraService {
  constructor(private readonly http: HttpClient) {}

  listLinks(): Promise<CameraLinkPage> {
    return this.http.sendRequest('get', '/camera/links');
  }

  async startConnection(): Promise<string> {
    return (await this.http.sendRequest('post', '/camera/link')).connectUrl;
  }

  disconnectAccount(): Promise<void> {
    return this.http.sendRequest('delete', '/camera/account');
  }

  async listDevices(): Promise<CameraDevice[]> {
    return (await this.http.sendRequest('get', '/camera/devices')).items;
  }

  saveLink(linkId: string, settings: CameraLinkSettings): Promise<CameraLink> {
    return this.http.sendRequest('put', '/camera/link/{id}', {
      path: { id: linkId },
      body: settings,
    });
  }

  deleteLink(linkId: string): Promise<void> {
    return this.http.sendRequest('delete', '/camera/link/{id}', { path: { id: linkId } });
  }

  async fetchLatestImage(deviceId: string): Promise<string> {
    const bytes = await this.http.fetchBytes('/camera/devices/{deviceId}/image', { deviceId });
    return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
  }
}
