import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '@/components/common/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import { queryKeys } from '@/service/account/queryKeys';
import { listZonePlants } from '@/service/api/plants.service';
import type { Plant, PlantStatus } from '@/types/api.generated';
import { getPlantName } from '@/utils/formatting';

const STATUS_ORDER: PlantStatus[] = ['active', 'dormant', 'archived'];

export interface ListedPlant {
  id: string;
  name: string;
  speciesId: string | null;
  /** Undefined while the plant's creation is queued. */
  plant?: Plant;
}

/** Queued plants first, then the growing, dormant and archived ones. */
export function useListedPlants(zoneId: string): QueryState<ListedPlant[]> {
  const { http } = useAccount();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: queryKeys.zonePlants(zoneId),
    queryFn: () => listZonePlants(http, zoneId),
  });
  const stored = STATUS_ORDER.flatMap(
    (status) => data?.filter((plant) => plant.status === status) ?? [],
  ).map((plant) => ({
    id: plant.id,
    name: getPlantName(plant),
    speciesId: plant.speciesId,
    plant,
  }));
  const queued = useOperationsOfKind('createPlant')
    .filter(
      ({ request }) =>
        request.zoneId === zoneId && !stored.some(({ id }) => id === request.plantId),
    )
    .map(({ request }) => ({
      id: request.plantId,
      name: request.commonName,
      speciesId: request.speciesId,
    }));
  return {
    data: data || queued.length > 0 ? [...queued, ...stored] : undefined,
    error,
    isPaused,
    refetch,
  };
}

/** The plants that a new photo can be attached to. */
export function useTaggablePlants(zoneId: string): ListedPlant[] {
  return (useListedPlants(zoneId).data ?? []).filter(({ plant }) => plant?.status !== 'archived');
}
