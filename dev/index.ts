import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { HttpCameraService } from '@/service/api/camera.service';
import type { AppServices } from '@/service/appServices';
import type { DeviceServices } from '@/service/device/types';
import { FakeCameraService } from './fakes/FakeCameraService';

const DEVELOPMENT_API_PORT = 3000;

/** Imported conditionally, because expo-media-library throws on import in a browser. */
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web')
    return (await import('./browser/browserDeviceServices')).browserDeviceServices;
  return (await import('@/service/device/expoDeviceServices')).expoDeviceServices;
}

/** The development server runs on the machine that serves the bundle. */
function getDevelopmentApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

const DevelopmentApp = lazy(async () => {
  const fakeCameraStatus: unknown = process.env.EXPO_PUBLIC_FAKE_CAMERA;
  const services: AppServices = {
    ...(await loadDeviceServices()),
    apiUrl: String(process.env.EXPO_PUBLIC_API_URL || getDevelopmentApiUrl()),
    createCameraService: (http) =>
      fakeCameraStatus === 'active' || fakeCameraStatus === 'expired'
        ? new FakeCameraService(fakeCameraStatus)
        : new HttpCameraService(http),
  };
  return { default: () => createElement(App, { services }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
