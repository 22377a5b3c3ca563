import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AlertCard } from '@/components/alerts/AlertCard';
import { PlantCare } from '@/components/care/PlantCare';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { HealthSection } from '@/components/health/HealthSection';
import { WeatherSection } from '@/components/health/WeatherSection';
import { CroppedPhoto } from '@/components/photos/CroppedPhoto';
import { PhotoHistory } from '@/components/plants/PhotoHistory';
import { PlantOverview } from '@/components/plants/PlantOverview';
import { QueuedOperationView } from '@/components/sync/QueuedOperationView';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { usePermissionPrompt } from '@/hooks/notifications/usePermissionPrompt';
import { usePlant } from '@/hooks/plants/usePlants';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import type { ScreenProps } from '@/navigation/types';

const PHOTO_HEIGHT = 250;

export function PlantDetailScreen({ route }: ScreenProps<'PlantDetail'>): ReactElement {
  const { plantId } = route.params;
  const creation = useOperationsOfKind('createPlant').find(
    ({ request, state }) => request.plantId === plantId && state !== 'done',
  );
  usePermissionPrompt();
  if (!creation) return <PlantDetails plantId={plantId} />;
  return (
    <QueuedOperationView
      operation={creation}
      title={`Adding ${creation.request.commonName}`}
      offlineMessage="It's saved on your phone. Its health and care advice will follow once you're back online."
    />
  );
}

function PlantDetails({ plantId }: { plantId: string }): ReactElement {
  const { width } = useWindowDimensions();
  const plantQuery = usePlant(plantId);
  const alerts = useAlerts(plantId).data ?? [];
  return (
    <QueryView query={plantQuery} skeletonHeight={200}>
      {(plant) => (
        <ScrollScreen
          header={
            plant.latestPhoto && (
              <CroppedPhoto
                photo={plant.latestPhoto}
                canvas={{ width, height: PHOTO_HEIGHT }}
                size="full"
                style={styles.photo}
              />
            )
          }
        >
          <SyncStatus />
          <PlantOverview plant={plant} />
          {alerts.map((alert) => (
            <AlertCard key={alert.id} alert={alert} />
          ))}
          <HealthSection plant={plant} />
          <PlantCare plant={plant} />
          <WeatherSection plant={plant} />
          <PhotoHistory plant={plant} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: 0 } });
