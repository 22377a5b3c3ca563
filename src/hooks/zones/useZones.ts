import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { QueryState } from '@/components/common/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmedDeletion } from '@/hooks/common/useConfirmedDeletion';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import { useUnsentPhotoCount } from '@/hooks/sync/useOperations';
import { queryKeys } from '@/service/account/queryKeys';
import {
  createZone,
  deleteZone,
  getDeletionImpact,
  listZones,
  updateZone,
} from '@/service/api/zones.service';
import { AppError } from '@/service/AppError';
import type { NewZone, Zone, ZoneDeletionImpact } from '@/types/api.generated';
import { formatCount } from '@/utils/formatting';

export function useZones(): UseQueryResult<Zone[]> {
  const { http } = useAccount();
  return useQuery({ queryKey: queryKeys.zones, queryFn: () => listZones(http) });
}

/** Reads the list, so that every zone opens offline, visited or not. */
export function useZone(zoneId: string): QueryState<Zone> {
  const { data: zones, error, isPaused, refetch } = useZones();
  const zone = zones?.find(({ id }) => id === zoneId);
  const notFoundError = new AppError('zone_not_found', `zone ${zoneId} is not in the list`);
  return { data: zone, error: zones && !zone ? notFoundError : error, isPaused, refetch };
}

/** Creates a zone when `zoneId` is undefined. */
export function useSaveZone(zoneId: string | undefined): Mutation<NewZone, Zone> {
  // One ID for every attempt, so that a retry after a lost response creates no second zone.
  const [newZoneId] = useState(useServices().system.generateId);
  return useServerMutation(
    (http, fields: NewZone) =>
      zoneId ? updateZone(http, zoneId, fields) : createZone(http, { ...fields, id: newZoneId }),
    'Zone saved',
  );
}

export function useSetCover(zoneId: string): Mutation<string, Zone> {
  return useServerMutation(
    (http, coverPhotoId: string) => updateZone(http, zoneId, { coverPhotoId }),
    'Zone cover updated',
  );
}

export function useDeleteZone(zone: Zone, onDeleted: () => void): Mutation {
  const { http, sync } = useAccount();
  const unsentCount = useUnsentPhotoCount(zone.id);
  return useConfirmedDeletion({
    getConfirmation: async () => ({
      title: `Delete ${zone.name}?`,
      message: describeImpact(await getDeletionImpact(http, zone.id), unsentCount),
      confirmLabel: 'Delete',
    }),
    deleteRecord: async () => {
      await deleteZone(http, zone.id);
      await sync.outbox.cancelZone(zone.id);
    },
    successMessage: 'Zone deleted',
    onDeleted,
  });
}

function describeImpact(
  { photoCount, plantCount, movedPlantCount }: ZoneDeletionImpact,
  unsentCount: number,
): string {
  const contents = `${formatCount(photoCount + unsentCount, 'photo')} and ${formatCount(plantCount, 'plant')}`;
  const movedWarning =
    movedPlantCount > 0
      ? ` ${formatCount(movedPlantCount, 'plant')} that you moved to another zone will lose the photos taken here.`
      : '';
  return `This removes its ${contents}, with their timelapses and comparisons.${movedWarning} It can't be undone.`;
}
