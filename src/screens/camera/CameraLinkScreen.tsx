import type { ReactElement } from 'react';
import { AvailableCameras } from '@/components/camera/AvailableCameras';
import { CamerasUnavailable } from '@/components/camera/CamerasUnavailable';
import { LinkedCameraCard } from '@/components/camera/LinkedCameraCard';
import { ReconnectBanner } from '@/components/camera/ReconnectBanner';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Button } from '@/components/ui/Button';
import {
  useCameraLinks,
  useConnectCameraAccount,
  useDisconnectCameraAccount,
} from '@/hooks/camera/useCamera';
import type { ScreenProps } from '@/navigation/types';

export function CameraLinkScreen({ route }: ScreenProps<'CameraLink'>): ReactElement {
  const zoneId = route.params?.zoneId;
  const linksQuery = useCameraLinks();
  const connectAccount = useConnectCameraAccount();
  const disconnectAccount = useDisconnectCameraAccount();
  return (
    <QueryView query={linksQuery} skeletonHeight={200}>
      {({ isAvailable, account, items: links }) => (
        <ScrollScreen>
          {!isAvailable && <CamerasUnavailable />}
          {isAvailable && !account && (
            <EmptyState
              icon="cctv"
              title="A photo every day, hands-free"
              message="Allow Yardlapse in Ring and choose which cameras it may see. Then come back here to give each one a zone."
            >
              <Button
                icon="open-in-new"
                title="Connect Ring"
                isLoading={connectAccount.isPending}
                onPress={connectAccount.mutate}
              />
            </EmptyState>
          )}
          {isAvailable && account && (
            <>
              <ReconnectBanner />
              {links.map((link) => (
                <LinkedCameraCard key={link.id} link={link} />
              ))}
              {account.status === 'active' && (
                <AvailableCameras
                  defaultZoneId={links.some((link) => link.zoneId === zoneId) ? undefined : zoneId}
                />
              )}
              <Button
                variant="destructive"
                title="Disconnect Ring"
                isLoading={disconnectAccount.isPending}
                onPress={disconnectAccount.mutate}
              />
            </>
          )}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
