import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Mutation } from '@/hooks/common/useServerMutation';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import type { PhotoParams } from '@/navigation/types';
import { queryKeys } from '@/service/account/queryKeys';
import { listIdentifications } from '@/service/api/species.service';
import type { Box, Identification } from '@/types/api.generated';

export function useIdentifications(photoId: string): UseQueryResult<Identification[]> {
  const { http } = useAccount();
  const isUnsent = useOperationsOfKind('uploadPhoto').some(
    ({ request, state }) => request.photoId === photoId && state !== 'done',
  );
  return useQuery({
    queryKey: queryKeys.identifications(photoId),
    queryFn: () => listIdentifications(http, photoId),
    enabled: !isUnsent,
  });
}

/** Results that still wait for the user's choice. */
export function useUnresolvedIdentifications(photoId: string): Identification[] {
  const resolvedIds = useOperationsOfKind('resolveIdentification').map(
    ({ request }) => request.identificationId,
  );
  return (useIdentifications(photoId).data ?? []).filter(
    ({ id, isResolved }) => !isResolved && !resolvedIds.includes(id),
  );
}

/** Resolves with the identification's ID once it is queued. */
export function useRequestIdentification({ zoneId, photoId }: PhotoParams): Mutation<Box, string> {
  const { queue } = useAccount().sync;
  const { system } = useServices();
  return useMutation({
    mutationFn: async (box: Box) => {
      const identificationId = system.generateId();
      await queue.enqueueRequest({ kind: 'identifyPlant', zoneId, photoId, identificationId, box });
      return identificationId;
    },
  });
}

export function useDismissIdentification({ zoneId, photoId }: PhotoParams): Mutation<string> {
  const { queue } = useAccount().sync;
  return useMutation({
    mutationFn: (identificationId: string) =>
      queue.enqueueRequest({
        kind: 'resolveIdentification',
        zoneId,
        photoId,
        identificationId,
        chosenIndex: null,
      }),
  });
}
