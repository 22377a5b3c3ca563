import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showSuccessToast } from '@/components/common/ToastHost';
import { useAccount } from '@/contexts/AccountContext';
import type { HttpClient } from '@/service/api/HttpClient';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/** A change that needs a connection. Visible data is current by the time it succeeds. */
export function useServerMutation<Result, Variables = void>(
  sendChange: (http: HttpClient, variables: Variables) => Promise<Result>,
  successMessage?: string,
): Mutation<Variables, Result> {
  const { http, refreshServerData } = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) => sendChange(http, variables),
    onSuccess: async () => {
      await refreshServerData();
      if (successMessage) showSuccessToast(successMessage);
    },
  });
}
