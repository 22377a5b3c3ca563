import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { queryKeys } from '@/service/account/queryKeys';
import { getWeather, listScores } from '@/service/api/health.service';
import type { Coordinates } from '@/service/device/types';
import type { HealthScore, Weather } from '@/types/api.generated';

/** Newest first. */
export function useScores(plantId: string): UseQueryResult<HealthScore[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.scores(plantId),
    queryFn: () => listScores(http, plantId),
  });
}

export function useWeather(location: Coordinates): UseQueryResult<Weather> {
  const { http } = useAccount();
  return useQuery({
    queryKey: queryKeys.weather(location),
    queryFn: () => getWeather(http, location),
  });
}
