import type { ReactElement } from 'react';
import { QueryView } from '@/components/common/QueryView';
import { PlantForm } from '@/components/plants/PlantForm';
import { usePlant } from '@/hooks/plants/usePlants';
import type { ScreenProps } from '@/navigation/types';

export function PlantEditorScreen({ route }: ScreenProps<'PlantEditor'>): ReactElement {
  const plantQuery = usePlant(route.params.plantId);
  return <QueryView query={plantQuery}>{(plant) => <PlantForm plant={plant} />}</QueryView>;
}
