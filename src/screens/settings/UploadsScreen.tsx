import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader, PagedList } from '@/components/common/PagedList';
import { SquareThumbnail } from '@/components/photos/MediaImage';
import { FailedOperationPanel } from '@/components/sync/FailedOperationPanel';
import { WaitingChip } from '@/components/sync/SyncStatus';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useIsWaitingForConnection, useOperations } from '@/hooks/sync/useOperations';
import type { Operation, SyncRequest } from '@/service/sync/operations';
import { formatDateTime } from '@/utils/dates';

export function UploadsScreen(): ReactElement {
  const isWaiting = useIsWaitingForConnection();
  const rows = useOperations()
    .filter(({ state }) => state !== 'done')
    .sort((left, right) => Number(right.state === 'failed') - Number(left.state === 'failed'))
    .map((operation) => ({ id: String(operation.sequence), operation }));
  return (
    <PagedList
      data={rows}
      renderItem={({ item }) => <OperationCard operation={item.operation} />}
      ListHeaderComponent={
        <ListHeader>
          {isWaiting && rows.length > 0 && (
            <Row>
              <WaitingChip />
            </Row>
          )}
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState
          icon="cloud-check-outline"
          title="Everything is uploaded"
          message="Photos and changes that you make offline wait here until you're connected."
        />
      }
    />
  );
}

function OperationCard({ operation }: { operation: Operation }): ReactElement {
  const { request, state } = operation;
  return (
    <Card>
      <Row>
        {request.kind === 'uploadPhoto' && <SquareThumbnail photoId={request.photoId} />}
        <Column fill>
          <AppText variant="bodyStrong">{describeRequest(request)}</AppText>
          {state !== 'failed' && (
            <SecondaryText>{state === 'sending' ? 'Uploading' : 'Pending'}</SecondaryText>
          )}
        </Column>
      </Row>
      {state === 'failed' && (
        <FailedOperationPanel key={operation.sequence} operation={operation} />
      )}
    </Card>
  );
}

function describeRequest(request: SyncRequest): string {
  switch (request.kind) {
    case 'uploadPhoto':
      return `Photo from ${formatDateTime(request.takenAt)}`;
    case 'deletePhoto':
      return 'Delete a photo';
    case 'identifyPlant':
      return 'Identify a plant';
    case 'resolveIdentification':
      return 'Save your choice of match';
    case 'createPlant':
      return `Add ${request.commonName}`;
    case 'tagPlant':
      return 'Tag a plant in a photo';
    case 'scorePlant':
      return "Check a plant's health";
    case 'updateCareTask':
      return 'Update a care task';
  }
}
