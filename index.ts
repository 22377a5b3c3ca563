import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { getApiUrl } from '@/config/environment';
import { HttpCameraService } from '@/service/api/camera.service';
import type { AppServices } from '@/service/appServices';
import { expoDeviceServices } from '@/service/device/expoDeviceServices';

const services: AppServices = {
  ...expoDeviceServices,
  apiUrl: getApiUrl(),
  createCameraService: (http) => new HttpCameraService(http),
};

registerRootComponent(() => createElement(App, { services }));
