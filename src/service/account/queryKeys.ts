import type { FrameQuery, PhotoPair } from '../api/artefacts.service';
import type { Coordinates } from '../device/types';
import type { MediaReference } from './MediaCache';

/** Keys under `server` are persisted, and refreshed after every change. */
export const queryKeys = {
  server: ['server'],
  currentUser: ['server', 'currentUser'],
  zones: ['server', 'zones'],
  openCareTasks: ['server', 'openCareTasks'],
  allAlerts: ['server', 'alerts'],
  cameraLinks: ['server', 'cameraLinks'],
  cameraDevices: ['server', 'cameraDevices'],
  zonePhotos: (zoneId: string) => ['server', 'zonePhotos', zoneId],
  earliestPhoto: (zoneId: string) => ['server', 'earliestPhoto', zoneId],
  zonePlants: (zoneId: string) => ['server', 'zonePlants', zoneId],
  heatmaps: (zoneId: string) => ['server', 'heatmaps', zoneId],
  artefacts: (zoneId: string) => ['server', 'artefacts', zoneId],
  photo: (photoId: string) => ['server', 'photo', photoId],
  identifications: (photoId: string) => ['server', 'identifications', photoId],
  plant: (plantId: string) => ['server', 'plant', plantId],
  plantPhotos: (plantId: string) => ['server', 'plantPhotos', plantId],
  scores: (plantId: string) => ['server', 'scores', plantId],
  careHistory: (plantId: string) => ['server', 'careHistory', plantId],
  alerts: (plantId?: string) => ['server', 'alerts', { plantId }],
  weather: (location: Coordinates) => ['server', 'weather', location],
  speciesSuggestions: (light: string) => ['server', 'speciesSuggestions', light],
  timelapseFrames: (query: FrameQuery) => ['server', 'timelapseFrames', query],
  comparisonAlignment: (pair: PhotoPair) => ['server', 'comparisonAlignment', pair],
  speciesSearch: (searchText: string) => ['speciesSearch', searchText],
  mediaOfRecord: (id: string) => ['media', id],
  media: ({ id, size }: MediaReference) => ['media', id, size],
  notificationPermission: ['notificationPermission'],
  pushToken: (isGranted: boolean) => ['pushToken', isGranted],
} satisfies Record<string, unknown[] | ((parameter: never) => unknown[])>;
