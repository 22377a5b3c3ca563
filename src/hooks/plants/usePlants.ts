import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmedDeletion } from '@/hooks/common/useConfirmedDeletion';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import type { PlantTag } from '@/navigation/types';
import { queryKeys } from '@/service/account/queryKeys';
import {
  deletePlant,
  getPlant,
  listPlantPhotos,
  untagPlant,
  updatePlant,
} from '@/service/api/plants.service';
import { concernsPlant } from '@/service/sync/operations';
import type {
  Plant,
  PlantChanges,
  PlantDetail,
  PlantPhoto,
  TaggedPlant,
} from '@/types/api.generated';
import { getPlantName } from '@/utils/formatting';

/** A catalogue species, or a name in the user's own words. */
export interface SpeciesChoice {
  speciesId: string | null;
  commonName: string;
}

export type PlantChoice = SpeciesChoice | { plantId: string };

export function usePlant(plantId: string): UseQueryResult<PlantDetail> {
  const { http } = useAccount();
  return useQuery({ queryKey: queryKeys.plant(plantId), queryFn: () => getPlant(http, plantId) });
}

export function usePlantPhotos(plantId: string): PagedQuery<PlantPhoto> {
  const { http } = useAccount();
  return usePagedQuery(queryKeys.plantPhotos(plantId), (cursor) =>
    listPlantPhotos(http, plantId, cursor),
  );
}

/** Queues the plant's creation if it is new, then its tag and score. Resolves with the plant's ID. */
export function useRecordPlant(
  zoneId: string,
): Mutation<{ choice: PlantChoice; tag?: PlantTag }, string> {
  const { queue } = useAccount().sync;
  const { system } = useServices();
  return useMutation({
    mutationFn: async ({ choice, tag }) => {
      const plantId = 'plantId' in choice ? choice.plantId : system.generateId();
      if ('commonName' in choice)
        await queue.enqueueRequest({ kind: 'createPlant', zoneId, plantId, ...choice });
      if (tag) {
        const { photoId, box, identification } = tag;
        await queue.enqueueRequest({ kind: 'tagPlant', zoneId, plantId, photoId, box });
        await queue.enqueueRequest({ kind: 'scorePlant', zoneId, plantId, photoId });
        if (identification) {
          const { id: identificationId, chosenIndex } = identification;
          await queue.enqueueRequest({
            kind: 'resolveIdentification',
            zoneId,
            photoId,
            identificationId,
            chosenIndex,
          });
        }
      }
      system.playHaptic();
      return plantId;
    },
  });
}

export function useUpdatePlant(plantId: string): Mutation<PlantChanges, PlantDetail> {
  return useServerMutation(
    (http, changes: PlantChanges) => updatePlant(http, plantId, changes),
    'Plant saved',
  );
}

export function useDeletePlant(plant: Plant, onDeleted: () => void): Mutation {
  const { http, sync } = useAccount();
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: `Delete ${getPlantName(plant)}?`,
      message:
        'Its scores and care history will be lost; its photos stay in the zone. To keep the history, archive it instead.',
      confirmLabel: 'Delete',
    }),
    deleteRecord: async () => {
      await deletePlant(http, plant.id);
      await sync.queue.removeOperations(({ request }) => concernsPlant(request, plant.id));
    },
    successMessage: 'Plant deleted',
    onDeleted,
  });
}

export function useUntagPlant(plant: TaggedPlant, photoId: string): Mutation {
  const { http } = useAccount();
  return useConfirmedDeletion({
    getConfirmation: () => ({
      title: `Remove ${getPlantName(plant)} from this photo?`,
      message: "The plant is kept, without this photo's health score.",
      confirmLabel: 'Remove',
    }),
    deleteRecord: () => untagPlant(http, plant.id, photoId),
    successMessage: 'Removed from this photo',
  });
}
