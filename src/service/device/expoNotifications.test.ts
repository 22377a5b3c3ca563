import {
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { expoNotifications } from './expoNotifications';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[1]' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  jest.mocked(getPermissionsAsync).mockResolvedValueOnce(status);

  expect(await expoNotifications.getPermission()).toBe(expectedPermission);
});

it.each([
  [{ eas: { projectId: 'project-1' } }, 'ExponentPushToken[1]'],
  [{}, null],
])(
  'has a push token only in a build of an EAS project (extra: %j)',
  async (extra, expectedToken) => {
    Constants.expoConfig.extra = extra;

    expect(await expoNotifications.getPushToken()).toBe(expectedToken);
  },
);

it('has no push token on a phone that cannot register', async () => {
  Constants.expoConfig.extra = { eas: { projectId: 'project-1' } };
  jest.mocked(getExpoPushTokenAsync).mockRejectedValueOnce({ code: 'E_REGISTRATION_FAILED' });

  expect(await expoNotifications.getPushToken()).toBeNull();
});

it('shows a local notification at once, in the alerts channel on Android', async () => {
  await expoNotifications.showNotification({ title: 'Basil', body: 'Frost', plantId: 'plant-1' });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Basil', body: 'Frost', data: { plantId: 'plant-1' } },
    trigger: Platform.select({ ios: null, android: { channelId: 'alerts' } }),
  });
});

it('reports the tap that launched the app', () => {
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce({
    notification: { request: { content: { data: { plantId: 'plant-1' } } } },
  });
  const listener = jest.fn();

  expoNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['plant-1']]);
});
