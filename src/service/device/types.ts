import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface EnumerableKeyValueStore extends KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** Paths are relative, because iOS changes an app's absolute directory on update. */
export interface FileStore {
  findUri(path: string): Promise<string | null>;
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the file's URI. An interrupted download leaves nothing at `path`. */
  downloadFile(request: DownloadRequest, path: string): Promise<string>;
  /** The value that `FormData` needs to send the file at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface PickedPhoto extends LocalImage {
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number;
  exif: Record<string, unknown> | null;
}

export interface PhotoSource {
  /** Resolves with no photos when the user cancels. */
  pickPhotos: () => Promise<PickedPhoto[]>;
  /** Writes an upright JPEG whose long edge is at most `maxSizePx`. It has no EXIF. */
  convertToJpeg: (uri: string, maxSizePx: number) => Promise<LocalImage>;
}

export interface MediaExporter {
  /** Resolves with false when the user denies permission. */
  saveToLibrary: (uri: string) => Promise<boolean>;
  shareFile: (uri: string) => Promise<void>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationService {
  getPosition: () => Promise<Coordinates>;
  getHeadingDeg: () => Promise<number>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** Absent when the notification covers several plants. */
  plantId?: string;
}

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Null where this build cannot receive pushes. */
  getPushToken: () => Promise<string | null>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (plantId: string | undefined) => void) => Unsubscribe;
  /** Stops pushes to this phone and clears delivered notifications. */
  unregisterDevice: () => Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface SystemService {
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  playHaptic: () => void;
  generateId: () => string;
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export interface DeviceServices {
  secureStore: KeyValueStore;
  keyValueStore: EnumerableKeyValueStore;
  /** Kept until the app deletes it. */
  documentStore: FileStore;
  /** The system may empty it when storage is low. */
  cacheStore: FileStore;
  photoSource: PhotoSource;
  mediaExporter: MediaExporter;
  location: LocationService;
  notifications: NotificationService;
  system: SystemService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
