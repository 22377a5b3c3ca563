import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, NotificationService } from './types';

/** The server names the same channel in its pushes. */
const ANDROID_CHANNEL_ID = 'alerts';
const TRANSIENT_TOKEN_ERRORS: unknown[] = [
  'ERR_NOTIFICATIONS_NETWORK_ERROR',
  'ERR_NOTIFICATIONS_SERVER_ERROR',
];

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Plant alerts',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Push needs a build of an EAS project. */
function canReceivePush(): boolean {
  return !isRunningInExpoGo() && Constants.expoConfig?.extra?.eas !== undefined;
}

export const expoNotifications: NotificationService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getPushToken() {
    await createAndroidChannel();
    if (!canReceivePush()) return null;
    try {
      return (await Notifications.getExpoPushTokenAsync()).data;
    } catch (error) {
      // After a transient error the server keeps the token that it has.
      if (TRANSIENT_TOKEN_ERRORS.includes((error as { code?: string }).code)) throw error;
      // The phone cannot register, for example because it has no Google Play services.
      return null;
    }
  },

  async showNotification({ title, body, plantId }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: plantId ? { plantId } : {} },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const plantId = response.notification.request.content.data?.plantId;
      listener(typeof plantId === 'string' ? plantId : undefined);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    if (canReceivePush()) await Notifications.unregisterForNotificationsAsync();
  },
};
