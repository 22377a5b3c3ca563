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
      return user.timeZone === timeZone ? user : updateCurrentUser(http, { timeZone });
    },
  });
}

export function useUpdateUser(): Mutation<UserChanges, User> {
  return useServerMutation(updateCurrentUser);
}
