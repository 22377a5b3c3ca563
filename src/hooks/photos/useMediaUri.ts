import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import type { MediaReference } from '@/service/account/MediaCache';
import { queryKeys } from '@/service/account/queryKeys';

const MAX_RETRY_COUNT = 2;

/** A local URI: the unsent file, the cached copy, or a new download. */
export function useMediaUri(media: MediaReference): UseQueryResult<string> {
  const { sync, mediaCache } = useAccount();
  return useQuery({
    queryKey: queryKeys.media(media),
    queryFn: async ({ signal }) =>
      (await sync.outbox.findUri(media.id)) ?? mediaCache.getUri(media, signal),
    networkMode: 'offlineFirst',
    retry: MAX_RETRY_COUNT,
    // Files can be evicted, so a URI is kept only while it is on screen.
    gcTime: 0,
  });
}
