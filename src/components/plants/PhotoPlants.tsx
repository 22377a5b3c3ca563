import type { ReactElement } from 'react';
import { SectionCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { DetailedPhoto } from '@/hooks/photos/usePhoto';
import {
  useDismissIdentification,
  useUnresolvedIdentifications,
} from '@/hooks/plants/useIdentification';
import { useUntagPlant } from '@/hooks/plants/usePlants';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { TaggedPlant } from '@/types/api.generated';
import { getPlantName } from '@/utils/formatting';
import { PlantSummary } from './PlantSummary';

/** The plants tagged in a photo, and identifications that are queued or wait for a choice. */
export function PhotoPlants({ photo }: { photo: DetailedPhoto }): ReactElement | null {
  const navigation = useAppNavigation();
  const params = { zoneId: photo.zoneId, photoId: photo.id };
  const results = useUnresolvedIdentifications(photo.id);
  const dismissResult = useDismissIdentification(params);
  const queued = useOperationsOfKind('identifyPlant').filter(
    ({ request, state }) => request.photoId === photo.id && state !== 'done',
  );
  if (photo.plants.length + results.length + queued.length === 0) return null;

  function openResult(identificationId: string): void {
    navigation.navigate('IdentifyResult', { ...params, identificationId });
  }

  return (
    <SectionCard title="Plants in this photo">
      {queued.map(({ sequence, request, state }) => (
        <LinkRow
          key={sequence}
          icon="clock-outline"
          title={state === 'failed' ? 'Identification failed' : 'Identification queued'}
          onPress={() => openResult(request.identificationId)}
        />
      ))}
      {results.map(({ id, candidates }) => (
        <Row key={id} gap="xs">
          <Column fill>
            <LinkRow
              icon="leaf"
              title="Identification ready"
              description={
                candidates.length > 0 ? `Possibly ${candidates[0].name}` : 'Not recognised'
              }
              onPress={() => openResult(id)}
            />
          </Column>
          <IconButton
            icon="close"
            label="Dismiss identification"
            onPress={() => dismissResult.mutate(id)}
          />
        </Row>
      ))}
      {photo.plants.map((plant) => (
        <TaggedPlantRow key={plant.id} plant={plant} photo={photo} />
      ))}
    </SectionCard>
  );
}

function TaggedPlantRow({
  plant,
  photo,
}: {
  plant: TaggedPlant;
  photo: DetailedPhoto;
}): ReactElement {
  const navigation = useAppNavigation();
  const untagPlant = useUntagPlant(plant, photo.id);
  const name = getPlantName(plant);
  return (
    <Row gap="xs">
      <Column fill>
        <Touchable
          label={name}
          onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
        >
          <PlantSummary
            name={name}
            scientificName={plant.scientificName}
            photo={{ ...photo, box: plant.box }}
          />
        </Touchable>
      </Column>
      <IconButton
        icon="close"
        label={`Remove ${name} from this photo`}
        onPress={untagPlant.mutate}
      />
    </Row>
  );
}
