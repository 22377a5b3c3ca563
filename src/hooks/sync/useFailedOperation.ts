import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirmedDeletion } from '@/hooks/common/useConfirmedDeletion';
import type { Mutation } from '@/hooks/common/useServerMutation';
import type { Operation } from '@/service/sync/operations';

/** The variable is the zone to retry in: the operation's own, unless that was deleted. */
export function useRetryOperation({ sequence, request }: Operation): Mutation<string> {
  const { queue } = useAccount().sync;
  return useMutation({
    mutationFn: (zoneId: string) =>
      queue.updateOperation(sequence, {
        state: 'pending',
        errorCode: null,
        request: { ...request, zoneId },
      }),
  });
}

export function useRemoveOperation(
  { sequence, request }: Operation,
  onDeleted?: () => void,
): Mutation {
  const { queue, outbox } = useAccount().sync;
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: request.kind === 'uploadPhoto' ? 'Remove this photo?' : 'Remove this change?',
      message: "It hasn't reached your garden, so it will be lost.",
      confirmLabel: 'Remove',
    }),
    deleteRecord: () =>
      request.kind === 'uploadPhoto'
        ? outbox.deletePhoto(request.zoneId, request.photoId)
        : queue.removeOperations((operation) => operation.sequence === sequence),
    successMessage: 'Removed',
    onDeleted,
  });
}
