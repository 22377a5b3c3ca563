import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { queryKeys } from '@/service/account/queryKeys';
import { getHeatmaps } from '@/service/api/zones.service';
import type { ZoneHeatmaps } from '@/types/api.generated';

const PROCESSING_POLL_INTERVAL_MS = 1500;

export function useHeatmaps(zoneId: string): UseQueryResult<ZoneHeatmaps> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.heatmaps(zoneId),
    queryFn: () => getHeatmaps(http, zoneId),
    refetchInterval: (query) =>
      query.state.data?.isProcessing ? PROCESSING_POLL_INTERVAL_MS : false,
  });
}
