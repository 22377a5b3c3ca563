import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { NativeDateTimeInput } from '@/components/ui/NativeDateTimeInput';
import { ExpoFileStore } from './ExpoFileStore';
import { expoLocation } from './expoLocation';
import { expoMediaExporter } from './expoMediaExporter';
import { expoNotifications } from './expoNotifications';
import { expoPhotoSource } from './expoPhotoSource';
import { expoSystem } from './expoSystem';
import type { DeviceServices } from './types';

export const expoDeviceServices: DeviceServices = {
  secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  keyValueStore: AsyncStorage,
  documentStore: new ExpoFileStore(Paths.document),
  cacheStore: new ExpoFileStore(Paths.cache),
  photoSource: expoPhotoSource,
  mediaExporter: expoMediaExporter,
  location: expoLocation,
  notifications: expoNotifications,
  system: expoSystem,
  DateTimeInput: NativeDateTimeInput,
};
