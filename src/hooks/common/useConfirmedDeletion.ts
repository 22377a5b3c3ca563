import { useMutation } from '@tanstack/react-query';
import { showSuccessToast } from '@/components/common/ToastHost';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Confirmation } from '@/service/device/types';
import type { Mutation } from './useServerMutation';

interface DeletionOptions {
  getConfirmation: () => Confirmation | Promise<Confirmation>;
  deleteRecord: () => Promise<unknown>;
  successMessage: string;
  onDeleted?: () => void;
}

/** Asks first. `onDeleted` runs before the refresh, so a screen can close while it still has data. */
export function useConfirmedDeletion({
  getConfirmation,
  deleteRecord,
  successMessage,
  onDeleted,
}: DeletionOptions): Mutation {
  const { system } = useServices();
  const { refreshServerData } = useAccount();
  return useMutation({
    mutationFn: async () => {
      if (!(await system.confirmAction(await getConfirmation()))) return;
      await deleteRecord();
      onDeleted?.();
      showSuccessToast(successMessage);
      await refreshServerData();
    },
  });
}
