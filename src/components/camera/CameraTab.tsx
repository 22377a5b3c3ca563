import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/ListRow';
import { LINK_STATUSES } from '@/constants/labels';
import { useCameraLinks } from '@/hooks/camera/useCamera';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { CamerasUnavailable } from './CamerasUnavailable';
import { LinkStatus } from './LinkStatus';
import { ReconnectBanner } from './ReconnectBanner';
import { ViewCheck } from './ViewCheck';

export function CameraTab({ zoneId }: { zoneId: string }): ReactElement {
  const navigation = useAppNavigation();
  const linksQuery = useCameraLinks();
  const link = linksQuery.data?.items.find((item) => item.zoneId === zoneId);

  function openCameras(): void {
    navigation.navigate('CameraLink', { zoneId });
  }

  return (
    <QueryView query={linksQuery} skeletonHeight={240}>
      {({ isAvailable, account }) => (
        <ScrollScreen>
          <ReconnectBanner />
          {!isAvailable && <CamerasUnavailable />}
          {isAvailable && link && (
            <SectionCard
              title={link.deviceName}
              accessory={<Chip {...LINK_STATUSES[link.status]} />}
            >
              <LinkStatus link={link} />
              <LinkRow
                icon="clock-outline"
                title="Camera settings"
                description={`A photo every day at ${link.captureTime}`}
                onPress={openCameras}
              />
              {link.status !== 'expired' && (
                <ViewCheck deviceId={link.deviceId} deviceName={link.deviceName} />
              )}
            </SectionCard>
          )}
          {isAvailable && !link && (
            <EmptyState
              icon="cctv"
              title="No camera for this zone"
              message="A Ring camera that looks over this zone can add a photo every day."
            >
              <Button
                title={account ? 'Choose a camera' : 'Set up a camera'}
                onPress={openCameras}
              />
            </EmptyState>
          )}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
