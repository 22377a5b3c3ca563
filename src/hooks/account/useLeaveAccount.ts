import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Mutation } from '@/hooks/common/useServerMutation';
import { useUnsentPhotoCount } from '@/hooks/sync/useOperations';
import { formatCount } from '@/utils/formatting';

export function useSignOut(): Mutation {
  const account = useAccount();
  const { system } = useServices();
  const unsentCount = useUnsentPhotoCount();
  const message =
    unsentCount > 0
      ? `You have ${formatCount(unsentCount, 'photo')} still to upload. Unsent photos stay on this phone until you sign in again.`
      : 'Your garden will be here when you sign in again.';
  return useMutation({
    mutationFn: async () => {
      if (await system.confirmAction({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))
        await account.signOut();
    },
  });
}

export function useDeleteAccount(): Mutation {
  const account = useAccount();
  const { system } = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await system.confirmAction({
        title: 'Delete your account?',
        message:
          "Every zone, photo, plant and timelapse will be removed from Yardlapse and from this phone. This can't be undone.",
        confirmLabel: 'Delete account',
      });
      if (isConfirmed) await account.deleteAccount();
    },
  });
}
