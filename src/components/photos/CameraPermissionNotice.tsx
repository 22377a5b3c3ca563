import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';

export function CameraPermissionNotice({ onImport }: { onImport: () => void }): ReactElement {
  const { system } = useServices();
  return (
    <ScrollScreen>
      <Card>
        <EmptyState
          icon="camera-off-outline"
          tone="neutral"
          title="Camera access is off"
          message="Yardlapse needs the camera to photograph your garden and line each photo up with the last."
        />
        <Button title="Open Settings" onPress={() => void system.openSettings()} />
        <Button variant="secondary" title="Choose from library" onPress={onImport} />
      </Card>
    </ScrollScreen>
  );
}
