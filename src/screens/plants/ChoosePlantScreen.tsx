import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ExistingPlantList } from '@/components/plants/ExistingPlantList';
import { SpeciesSearch } from '@/components/plants/SpeciesSearch';
import { SectionCard } from '@/components/ui/Card';
import { useTaggablePlants } from '@/hooks/plants/useListedPlants';
import { useRecordPlant, type PlantChoice } from '@/hooks/plants/usePlants';
import type { ScreenProps } from '@/navigation/types';
import { useFinishTagging } from '@/navigation/useFinishTagging';

export function ChoosePlantScreen({ route }: ScreenProps<'ChoosePlant'>): ReactElement {
  const { zoneId, tag } = route.params;
  const zonePlants = useTaggablePlants(zoneId);
  const recordPlant = useRecordPlant(zoneId);
  const finishTagging = useFinishTagging();

  function recordChoice(choice: PlantChoice): void {
    if (!recordPlant.isPending) recordPlant.mutate({ choice, tag }, { onSuccess: finishTagging });
  }

  return (
    <ScrollScreen>
      <SpeciesSearch onSelect={recordChoice}>
        {tag && zonePlants.length > 0 && (
          <SectionCard title="Already in this zone">
            <ExistingPlantList plants={zonePlants} onSelect={recordChoice} />
          </SectionCard>
        )}
      </SpeciesSearch>
    </ScrollScreen>
  );
}
