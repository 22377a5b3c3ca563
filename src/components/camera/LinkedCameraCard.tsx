import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LINK_STATUSES } from '@/constants/labels';
import { useUnlinkCamera } from '@/hooks/camera/useCamera';
import type { CameraLink } from '@/types/api.generated';
import { LinkSettingsForm } from './LinkSettingsForm';
import { LinkStatus } from './LinkStatus';
import { ViewCheck } from './ViewCheck';

export function LinkedCameraCard({ link }: { link: CameraLink }): ReactElement {
  const { deviceId, deviceName, zoneId, status } = link;
  const unlinkCamera = useUnlinkCamera(link);
  return (
    <SectionCard
      title={deviceName}
      accessory={zoneId ? <Chip {...LINK_STATUSES[status]} /> : <Chip label="No zone" />}
    >
      <LinkStatus link={link} />
      <LinkSettingsForm key={zoneId} deviceId={deviceId} deviceName={deviceName} link={link} />
      {status !== 'expired' && <ViewCheck deviceId={deviceId} deviceName={deviceName} />}
      <Button
        isCompact
        variant="destructive"
        icon="link-off"
        title="Unlink"
        label={`Unlink ${deviceName}`}
        isLoading={unlinkCamera.isPending}
        onPress={unlinkCamera.mutate}
      />
    </SectionCard>
  );
}
