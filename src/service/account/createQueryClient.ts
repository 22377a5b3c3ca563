import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../AppError';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 2000;

export function createQueryClient(onMutationError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: (error) => onMutationError(error) }),
    defaultOptions: {
      queries: {
        // The persisted cache mirrors this one, and is bounded by size instead of age.
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A change that is not queued fails visibly when offline, instead of waiting in memory.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
