import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { NativeDateTimeInput } from '@/components/ui/NativeDateTimeInput';
import { FakeCameraService } from '../../dev/fakes/FakeCameraService';
import { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { mockApi, toPage } from './mockApi';
import { PLANT, USER, ZONE } from './records';

const EMPTY_LIST_PATHS = [
  '/alerts',
  '/care-tasks',
  '/zones/zone-1/photos',
  '/zones/zone-1/artefacts',
  '/plants/plant-1/photos',
  '/plants/plant-1/scores',
];

// A garden with one zone and one plant. A test replaces the handlers that it cares about.
beforeEach(() => {
  mockApi.onGet('/me').reply(200, USER);
  mockApi.onGet('/zones').reply(200, toPage([ZONE]));
  mockApi.onGet('/zones/zone-1/plants').reply(200, toPage([PLANT]));
  mockApi.onGet('/plants/plant-1').reply(200, PLANT);
  mockApi.onAny('/me/push-token').reply(204);
  for (const path of EMPTY_LIST_PATHS) mockApi.onGet(path).reply(200, toPage([]));
});

export function createServices({ isSignedIn = true, cameraStatus = null } = {}) {
  const secureStore = new MemoryKeyValueStore();
  if (isSignedIn)
    secureStore.valueByKey.set('session', JSON.stringify({ token: 'token-1', userId: USER.id }));
  let idCount = 0;
  return {
    apiUrl: 'http://localhost',
    createCameraService: () => new FakeCameraService(cameraStatus),
    secureStore,
    keyValueStore: new MemoryKeyValueStore(),
    documentStore: new MemoryFileStore(),
    cacheStore: new MemoryFileStore(),
    photoSource: { pickPhotos: jest.fn(async () => []), convertToJpeg: jest.fn() },
    mediaExporter: { saveToLibrary: jest.fn(async () => true), shareFile: jest.fn() },
    location: { getPosition: jest.fn(), getHeadingDeg: jest.fn() },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getPushToken: jest.fn(async () => null),
      showNotification: jest.fn(),
      subscribeToTaps: jest.fn(() => jest.fn()),
      unregisterDevice: jest.fn(),
    },
    system: {
      confirmAction: jest.fn(async () => true),
      openSettings: jest.fn(),
      openUrl: jest.fn(),
      playHaptic: jest.fn(),
      generateId: () => `generated-${++idCount}`,
      subscribeToConnectivity: jest.fn((listener) => {
        listener(true);
        return jest.fn();
      }),
      subscribeToForeground: jest.fn(() => jest.fn()),
    },
    DateTimeInput: NativeDateTimeInput,
  };
}

export function renderApp(services = createServices()) {
  render(<App services={services} />);
  return services;
}

/** Presses the controls with these labels in turn, waiting for each to appear. */
export async function pressControls(...labels) {
  for (const label of labels) fireEvent.press((await screen.findAllByLabelText(label))[0]);
}

export async function openTab(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
