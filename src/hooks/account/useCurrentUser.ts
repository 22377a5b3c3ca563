import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import { queryKeys } from '@/service/account/queryKeys';
import { getCurrentUser, updateCurrentUser } from '@/service/api/auth.service';
import type { User, UserChanges } from '@/types/api.generated';
import { getTimeZone } from '@/utils/dates';

/** Also reports the phone's time zone when it has changed. */
export function useCurrentUser(): UseQueryResult<User> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: async () => {
      const user = await getCurrentUser(http);
      const timeZone = getTimeZone();
      if (user.timeZone === timeZone) return user;
      // The server may not know the phone's name for its zone, which must not hide the account.
      return updateCurrentUser(http, { timeZone }).catch(() => user);
    },
  });
}

export function useUpdateUser(): Mutation<UserChanges, User> {
  return useServerMutation(updateCurrentUser);
}
