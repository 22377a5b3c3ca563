import { useMutation } from '@tanstack/react-query';
import { showSuccessToast } from '@/components/common/ToastHost';
import { ARTEFACT_KINDS } from '@/constants/labels';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmedDeletion } from '@/hooks/common/useConfirmedDeletion';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { Mutation } from '@/hooks/common/useServerMutation';
import { queryKeys } from '@/service/account/queryKeys';
import { deleteArtefact, listArtefacts } from '@/service/api/artefacts.service';
import { AppError } from '@/service/AppError';
import type { Artefact } from '@/types/api.generated';

export function useArtefacts(zoneId: string): PagedQuery<Artefact> {
  const { http } = useAccount();
  return usePagedQuery(queryKeys.artefacts(zoneId), (cursor) =>
    listArtefacts(http, zoneId, cursor),
  );
}

export function useSaveToLibrary(): Mutation<Artefact> {
  const { mediaCache } = useAccount();
  const { mediaExporter } = useServices();
  return useMutation({
    mutationFn: async ({ kind, id }: Artefact) => {
      const isSaved = await mediaExporter.saveToLibrary(
        await mediaCache.getUri({ kind, id, size: 'full' }),
      );
      if (!isSaved) throw new AppError('library_denied', 'library permission was denied');
      showSuccessToast(`${ARTEFACT_KINDS[kind].label} saved to your library`);
    },
  });
}

export function useShareArtefact(): Mutation<Artefact> {
  const { mediaCache } = useAccount();
  const { mediaExporter } = useServices();
  return useMutation({
    mutationFn: async ({ kind, id }: Artefact) =>
      mediaExporter.shareFile(await mediaCache.getUri({ kind, id, size: 'full' })),
  });
}

export function useDeleteArtefact({ id, kind }: Artefact, onDeleted: () => void): Mutation {
  const { http } = useAccount();
  const { label } = ARTEFACT_KINDS[kind];
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: `Delete this ${label.toLowerCase()}?`,
      message: "Your photos, and any copy in your phone's library, are kept.",
      confirmLabel: 'Delete',
    }),
    deleteRecord: () => deleteArtefact(http, id),
    successMessage: `${label} deleted`,
    onDeleted,
  });
}
