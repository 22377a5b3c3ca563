import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useLatestCameraImage } from '@/hooks/camera/useCamera';
import { snapshotStyles } from './LinkStatus';

export function ViewCheck({
  deviceId,
  deviceName,
}: {
  deviceId: string;
  deviceName: string;
}): ReactElement {
  const fetchImage = useLatestCameraImage(deviceId);
  return (
    <>
      {fetchImage.data && (
        <Image
          source={fetchImage.data}
          cachePolicy="none"
          accessibilityLabel={`Latest picture from ${deviceName}`}
          style={snapshotStyles.snapshot}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="eye-outline"
        title="Check the view"
        label={`Check the view of ${deviceName}`}
        isLoading={fetchImage.isPending}
        onPress={fetchImage.mutate}
      />
    </>
  );
}
