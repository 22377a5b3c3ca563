import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader, PagedList } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { UPLOAD_STATES } from '@/constants/labels';
import { useListedPlants, type ListedPlant } from '@/hooks/plants/useListedPlants';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PlantChips, presentCondition } from './PlantChips';
import { PlantSummary } from './PlantSummary';

export function PlantsTab({ zoneId }: { zoneId: string }): ReactElement {
  const navigation = useAppNavigation();
  const plantsQuery = useListedPlants(zoneId);

  function addPlant(): void {
    navigation.navigate('ChoosePlant', { zoneId });
  }

  return (
    <>
      <QueryView query={plantsQuery} skeletonHeight={100}>
        {(plants) => (
          <PagedList
            data={plants}
            renderItem={({ item }) => (
              <PlantCard
                listedPlant={item}
                onPress={() => navigation.navigate('PlantDetail', { plantId: item.id })}
              />
            )}
            ListHeaderComponent={
              <ListHeader>
                <SyncStatus />
              </ListHeader>
            }
            ListEmptyComponent={
              <EmptyState
                icon="sprout-outline"
                title="No plants yet"
                message="Open a photo and tap Identify plant, or add one that you already know."
              >
                <Button title="Add a plant by name" icon="plus" onPress={addPlant} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
      <FloatingButton icon="plus" label="Add plant" onPress={addPlant} />
    </>
  );
}

function PlantCard({
  listedPlant: { name, plant },
  onPress,
}: {
  listedPlant: ListedPlant;
  onPress: () => void;
}): ReactElement {
  const condition = plant ? presentCondition(plant) : UPLOAD_STATES.pending;
  return (
    <Touchable label={`${name}, ${condition.label}`} onPress={onPress}>
      <Card>
        <PlantSummary name={name} scientificName={plant?.scientificName} photo={plant?.latestPhoto}>
          {plant ? (
            <PlantChips plant={plant} />
          ) : (
            <Row>
              <Chip {...condition} />
            </Row>
          )}
        </PlantSummary>
      </Card>
    </Touchable>
  );
}
