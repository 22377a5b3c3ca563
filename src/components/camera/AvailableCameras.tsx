import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { InlineQueryView } from '@/components/common/QueryView';
import { SecondaryText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useCameraDevices } from '@/hooks/camera/useCamera';
import type { CameraDevice } from '@/types/api.generated';
import { describeErrorCode } from '@/utils/errorMessages';
import { LinkSettingsForm } from './LinkSettingsForm';
import { ViewCheck } from './ViewCheck';

/** The Ring account's cameras that have no link yet. */
export function AvailableCameras({ defaultZoneId }: { defaultZoneId?: string }): ReactElement {
  const devicesQuery = useCameraDevices();
  return (
    <InlineQueryView query={devicesQuery} skeletonHeight={200}>
      {(devices) =>
        devices.length === 0 ? (
          <Banner message="No cameras are shared with Yardlapse. Choose some in the Ring app." />
        ) : (
          devices
            .filter(({ linkId }) => linkId === null)
            .map((device) => (
              <DeviceCard key={device.id} device={device} defaultZoneId={defaultZoneId} />
            ))
        )
      }
    </InlineQueryView>
  );
}

function DeviceCard({
  device,
  defaultZoneId,
}: {
  device: CameraDevice;
  defaultZoneId?: string;
}): ReactElement {
  const { id, name, isOnline, isEncrypted } = device;
  if (isEncrypted) {
    return (
      <SectionCard title={name} accessory={<Chip icon="lock-outline" label="Encrypted" />}>
        <SecondaryText>{describeErrorCode('camera_encrypted')}</SecondaryText>
      </SectionCard>
    );
  }
  return (
    <SectionCard
      title={name}
      accessory={
        isOnline ? (
          <Chip tone="healthy" icon="wifi" label="Online" />
        ) : (
          <Chip tone="warning" icon="wifi-off" label="Offline" />
        )
      }
    >
      {isOnline ? (
        <ViewCheck deviceId={id} deviceName={name} />
      ) : (
        <SecondaryText>{describeErrorCode('camera_offline')}</SecondaryText>
      )}
      <LinkSettingsForm
        key={defaultZoneId}
        deviceId={id}
        deviceName={name}
        defaultZoneId={defaultZoneId}
      />
    </SectionCard>
  );
}
