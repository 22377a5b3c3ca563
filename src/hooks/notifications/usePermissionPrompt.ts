import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useNotificationPermission } from './useNotificationPermission';

const HAS_PROMPTED_KEY = 'notifications/hasPrompted';

/** Asks for notification permission once, from the first screen where an alert becomes possible. */
export function usePermissionPrompt(): void {
  const { keyValueStore } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const shouldPrompt =
    useCurrentUser().data?.notificationsOn === true && permission === 'undetermined';

  useEffect(() => {
    async function promptOnce(): Promise<void> {
      if (await keyValueStore.getItem(HAS_PROMPTED_KEY)) return;
      await keyValueStore.setItem(HAS_PROMPTED_KEY, 'true');
      requestPermission();
    }
    if (shouldPrompt) void promptOnce();
  }, [keyValueStore, requestPermission, shouldPrompt]);
}
