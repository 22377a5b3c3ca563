import { useMemo } from 'react';
import type { QueryState } from '@/components/common/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { usePagedQuery, type Pagination } from '@/hooks/common/usePagedQuery';
import { useOperations } from '@/hooks/sync/useOperations';
import { queryKeys } from '@/service/account/queryKeys';
import { listZonePhotos } from '@/service/api/photos.service';
import { mergeQueuedPhotos, type ZonePhoto } from '@/service/photos/mergeQueuedPhotos';

const PAGE_SIZE = 120;

/** Newest first, with unsent photos and without those whose deletion is queued. */
export function useZonePhotos(zoneId: string): QueryState<ZonePhoto[]> & Pagination {
  const { http } = useAccount();
  const operations = useOperations();
  const query = usePagedQuery(queryKeys.zonePhotos(zoneId), (cursor) =>
    listZonePhotos(http, zoneId, { cursor, limit: PAGE_SIZE }),
  );
  const photos = useMemo(
    () => mergeQueuedPhotos(zoneId, query.data ?? [], operations),
    [zoneId, query.data, operations],
  );
  return { ...query, data: query.data || photos.length > 0 ? photos : undefined };
}
