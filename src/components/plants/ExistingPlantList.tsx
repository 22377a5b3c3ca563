import type { ReactElement } from 'react';
import { Touchable } from '@/components/ui/Touchable';
import type { ListedPlant } from '@/hooks/plants/useListedPlants';
import { PlantSummary } from './PlantSummary';

interface ExistingPlantListProps {
  plants: ListedPlant[];
  onSelect: (choice: { plantId: string }) => void;
}

export function ExistingPlantList({ plants, onSelect }: ExistingPlantListProps): ReactElement[] {
  return plants.map(({ id, name, plant }) => (
    <Touchable key={id} label={`Add to ${name}`} onPress={() => onSelect({ plantId: id })}>
      <PlantSummary name={name} scientificName={plant?.scientificName} photo={plant?.latestPhoto} />
    </Touchable>
  ));
}
