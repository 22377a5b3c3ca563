import type { NotificationPermission, NotificationService } from '@/service/device/types';

/** Tests set these keys in localStorage to act as a phone with or without push. */
const PERMISSION_KEY = 'notificationPermission';
const PUSH_TOKEN_KEY = 'pushToken';

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

/** Grants permission when asked, and logs each notification to the console. */
export const browserNotifications: NotificationService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  getPushToken: async () => localStorage.getItem(PUSH_TOKEN_KEY),
  showNotification: async ({ title, body }) => console.info(`Notification: ${title}: ${body}`),
  subscribeToTaps: () => () => undefined,
  unregisterDevice: async () => localStorage.removeItem(PUSH_TOKEN_KEY),
};
