import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { useCameraLinks, useConnectCameraAccount } from '@/hooks/camera/useCamera';
import { describeErrorCode } from '@/utils/errorMessages';

export function ReconnectBanner(): ReactElement | null {
  const account = useCameraLinks().data?.account;
  const connectAccount = useConnectCameraAccount();
  if (account?.status !== 'expired') return null;
  return (
    <Banner
      icon="cctv-off"
      message={describeErrorCode('camera_expired')}
      action={{ title: 'Reconnect', onPress: connectAccount.mutate }}
    />
  );
}
