import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { queryKeys } from '@/service/account/queryKeys';
import { savePushToken } from '@/service/api/auth.service';
import { useNotificationPermission } from './useNotificationPermission';

/** The token that the server has for this phone: null for none, undefined until that is known. */
function usePushToken(): string | null | undefined {
  const { http } = useAccount();
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const isGranted = permission === 'granted';
  return useQuery({
    queryKey: queryKeys.pushToken(isGranted),
    enabled: permission !== undefined,
    gcTime: 0,
    queryFn: async () => {
      const token = isGranted ? await notifications.getPushToken() : null;
      await savePushToken(http, token);
      return token;
    },
  }).data;
}

/** Registers for pushes, falls back to local notifications, and opens what the user taps. */
export function useAlertNotifications(): void {
  const navigation = useAppNavigation();
  const { notifications } = useServices();
  const { alertNotifier, refreshServerData } = useAccount();
  const { permission } = useNotificationPermission();
  const alerts = useAlerts().data;
  const isEnabled = useCurrentUser().data?.notificationsOn;
  const pushToken = usePushToken();

  useEffect(() => {
    if (!alerts || isEnabled === undefined || pushToken === undefined) return;
    void alertNotifier.processAlerts(
      alerts,
      isEnabled && permission === 'granted' && pushToken === null,
    );
  }, [alertNotifier, alerts, isEnabled, permission, pushToken]);

  useEffect(
    () =>
      notifications.subscribeToTaps((plantId) => {
        void refreshServerData();
        if (plantId) navigation.navigate('PlantDetail', { plantId });
        else navigation.navigate('MainTabs', { screen: 'Alerts' }, { pop: true });
      }),
    [navigation, notifications, refreshServerData],
  );
}
