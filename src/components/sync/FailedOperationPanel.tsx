import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ZonePickerSheet } from '@/components/zones/ZonePickerSheet';
import { useRemoveOperation, useRetryOperation } from '@/hooks/sync/useFailedOperation';
import type { Operation } from '@/service/sync/operations';
import { describeErrorCode } from '@/utils/errorMessages';

interface FailedOperationPanelProps {
  operation: Operation;
  onRemoved?: () => void;
}

export function FailedOperationPanel({
  operation,
  onRemoved,
}: FailedOperationPanelProps): ReactElement {
  const [isPickingZone, setIsPickingZone] = useState(false);
  const retryOperation = useRetryOperation(operation);
  const removeOperation = useRemoveOperation(operation, onRemoved);
  return (
    <Column gap="sm">
      <Banner tone="critical" message={describeErrorCode(operation.errorCode ?? '')} />
      <Row wrap gap="sm">
        {operation.errorCode === 'zone_not_found' ? (
          <Button
            fill
            isCompact
            variant="secondary"
            title="Choose another zone"
            onPress={() => setIsPickingZone(true)}
          />
        ) : (
          <Button
            fill
            isCompact
            variant="secondary"
            icon="refresh"
            title="Retry"
            onPress={() => retryOperation.mutate(operation.request.zoneId)}
          />
        )}
        <Button
          fill
          isCompact
          variant="destructive"
          title="Remove"
          onPress={removeOperation.mutate}
        />
      </Row>
      {isPickingZone && (
        <ZonePickerSheet onSelect={retryOperation.mutate} onClose={() => setIsPickingZone(false)} />
      )}
    </Column>
  );
}
