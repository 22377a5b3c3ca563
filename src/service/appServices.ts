import type { CameraService } from './api/camera.service';
import type { HttpClient } from './api/HttpClient';
import type { DeviceServices } from './device/types';

/** What an entry point passes to the app. */
export interface AppServices extends DeviceServices {
  apiUrl: string;
  createCameraService: (http: HttpClient) => CameraService;
}
