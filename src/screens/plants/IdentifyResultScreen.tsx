import type { ReactElement } from 'react';
import { QueryView } from '@/components/common/QueryView';
import { IdentificationResult } from '@/components/plants/IdentificationResult';
import { QueuedOperationView } from '@/components/sync/QueuedOperationView';
import { useIdentifications } from '@/hooks/plants/useIdentification';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import type { ScreenProps } from '@/navigation/types';

export function IdentifyResultScreen({ route }: ScreenProps<'IdentifyResult'>): ReactElement {
  const { zoneId, photoId, identificationId } = route.params;
  const operation = useOperationsOfKind('identifyPlant').find(
    ({ request }) => request.identificationId === identificationId,
  );
  const { data, error, isPaused, refetch } = useIdentifications(photoId);
  const identification = data?.find(({ id }) => id === identificationId);

  if (operation && !identification) {
    return (
      <QueuedOperationView
        operation={operation}
        title="Identifying your plant"
        offlineMessage="Carry on gardening. The result will be waiting on this photo once you're back online."
      />
    );
  }
  return (
    <QueryView query={{ data: identification, error, isPaused, refetch }}>
      {(result) => <IdentificationResult zoneId={zoneId} identification={result} />}
    </QueryView>
  );
}
