import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { queryKeys } from '@/service/account/queryKeys';
import type { NotificationPermission } from '@/service/device/types';

interface PermissionControls {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Rereads the permission on foregrounding, since the user can change it in the system's settings. */
export function useNotificationPermission(): PermissionControls {
  const { notifications } = useServices();
  const { queryClient } = useAccount();
  const { data: permission } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(queryKeys.notificationPermission, result),
  });
  return { permission, requestPermission };
}
