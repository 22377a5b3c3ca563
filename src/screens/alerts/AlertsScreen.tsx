import type { ReactElement } from 'react';
import { AlertCard } from '@/components/alerts/AlertCard';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AlertsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const alertsQuery = useAlerts();
  return (
    <QueryView query={alertsQuery} skeletonHeight={160}>
      {(alerts) => (
        <PagedList
          data={alerts}
          pagination={alertsQuery}
          renderItem={({ item }) => (
            <AlertCard
              alert={item}
              onOpenPlant={() => navigation.navigate('PlantDetail', { plantId: item.plantId })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="bell-check-outline"
              title="All clear"
              message="You'll see it here if a plant's health drops, or when frost, heat or a dry spell is likely for the season."
            />
          }
        />
      )}
    </QueryView>
  );
}
