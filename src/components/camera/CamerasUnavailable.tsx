import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';

export function CamerasUnavailable(): ReactElement {
  return (
    <EmptyState
      icon="cctv-off"
      tone="neutral"
      title="Cameras are not set up on this server"
      message="You can still add photos from your phone."
    />
  );
}
