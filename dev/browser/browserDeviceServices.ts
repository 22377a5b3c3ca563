import AsyncStorage from '@react-native-async-storage/async-storage';
import { load as readTags } from 'exifreader';
import { expoLocation } from '@/service/device/expoLocation';
import { expoPhotoSource } from '@/service/device/expoPhotoSource';
import { expoSystem } from '@/service/device/expoSystem';
import type { DeviceServices, PickedPhoto } from '@/service/device/types';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserNotifications } from './browserNotifications';
import { fetchBlob, IndexedDbFileStore } from './IndexedDbFileStore';

/** A phone's picker returns these tags; the browser's does not. */
async function readExif(uri: string): Promise<PickedPhoto['exif']> {
  const tags = readTags(await (await fetchBlob(uri)).arrayBuffer());
  return {
    DateTimeOriginal: tags.DateTimeOriginal?.description,
    OffsetTimeOriginal: tags.OffsetTimeOriginal?.description,
  };
}

async function pickPhotos(): Promise<PickedPhoto[]> {
  const photos = await expoPhotoSource.pickPhotos();
  return Promise.all(
    photos.map(async (photo) => ({ ...photo, exif: await readExif(photo.uri).catch(() => null) })),
  );
}

async function downloadFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: 'yardlapse' }).click();
}

export const browserDeviceServices: DeviceServices = {
  secureStore: AsyncStorage,
  keyValueStore: AsyncStorage,
  documentStore: new IndexedDbFileStore('documents'),
  cacheStore: new IndexedDbFileStore('cache'),
  photoSource: { ...expoPhotoSource, pickPhotos },
  mediaExporter: {
    saveToLibrary: (uri) => downloadFile(uri).then(() => true),
    shareFile: downloadFile,
  },
  location: expoLocation,
  notifications: browserNotifications,
  system: {
    ...expoSystem,
    confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    openSettings: async () =>
      window.alert("Change this site's permissions in the browser's address bar."),
    openUrl: async (url) => void window.open(url),
    playHaptic: () => undefined,
  },
  DateTimeInput: BrowserDateTimeInput,
};
