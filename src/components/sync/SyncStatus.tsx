import type { ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useIsWaitingForConnection, useOperations } from '@/hooks/sync/useOperations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { filterByKind } from '@/service/sync/operations';
import { formatCount } from '@/utils/formatting';

export function WaitingChip(): ReactElement {
  return <Chip tone="warning" icon="cloud-clock-outline" label="Waiting for connection" />;
}

/** The state of the queue; renders nothing while there is nothing to tell. */
export function SyncStatus(): ReactElement {
  const navigation = useAppNavigation();
  const operations = useOperations();
  const isWaiting = useIsWaitingForConnection();
  const unsent = operations.filter(({ state }) => state === 'pending' || state === 'sending');
  const uploadCount = filterByKind(unsent, 'uploadPhoto').length;
  const failedCount = operations.filter(({ state }) => state === 'failed').length;
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="critical"
          message={`${formatCount(failedCount, 'upload')} didn't go through.`}
          action={{ title: 'Review', onPress: () => navigation.navigate('Uploads') }}
        />
      )}
      {(uploadCount > 0 || (isWaiting && unsent.length > 0)) && (
        <Row wrap gap="sm">
          {isWaiting && <WaitingChip />}
          {uploadCount > 0 && (
            <Chip
              tone="water"
              icon="cloud-upload-outline"
              label={`${formatCount(uploadCount, 'photo')} to upload`}
            />
          )}
        </Row>
      )}
    </>
  );
}
