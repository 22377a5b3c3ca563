import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { PillSelector } from '@/components/ui/PillSelector';
import { useServices } from '@/contexts/ServicesContext';
import { useUpdateUser } from '@/hooks/account/useCurrentUser';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import type { User } from '@/types/api.generated';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric (°C, mm)' },
  { value: 'imperial', label: 'Imperial (°F, in)' },
] as const;

export function Preferences({ user }: { user: User }): ReactElement {
  const { system } = useServices();
  const updateUser = useUpdateUser();
  const { permission, requestPermission } = useNotificationPermission();
  const { notificationsOn, units } = { ...user, ...(updateUser.isPending && updateUser.variables) };

  function toggleNotifications(isOn: boolean): void {
    updateUser.mutate({ notificationsOn: isOn });
    if (isOn) requestPermission();
  }

  return (
    <Card>
      <SwitchRow
        icon="bell-outline"
        title="Notifications"
        description="When a plant needs you"
        value={notificationsOn}
        onChange={toggleNotifications}
      />
      {notificationsOn && permission === 'undetermined' && (
        <Banner
          message="Your phone needs your permission to show them."
          action={{ title: 'Allow', onPress: requestPermission }}
        />
      )}
      {notificationsOn && permission === 'denied' && (
        <Banner
          message="Your phone is blocking them."
          action={{ title: 'Open Settings', onPress: () => void system.openSettings() }}
        />
      )}
      <ListRow icon="thermometer" title="Units" description="For weather, alerts and advice" />
      <PillSelector
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => updateUser.mutate({ units: value })}
      />
    </Card>
  );
}
