import type { ReactElement } from 'react';
import { ReconnectBanner } from '@/components/camera/ReconnectBanner';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader, PagedList } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ZoneCard } from '@/components/zones/ZoneCard';
import { useZones } from '@/hooks/zones/useZones';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ZonesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const zonesQuery = useZones();

  function openEditor(): void {
    navigation.navigate('ZoneEditor', {});
  }

  return (
    <>
      <QueryView query={zonesQuery} skeletonHeight={230}>
        {(zones) => (
          <PagedList
            data={zones}
            renderItem={({ item }) => <ZoneCard zone={item} />}
            ListHeaderComponent={
              <ListHeader>
                <ReconnectBanner />
                <SyncStatus />
              </ListHeader>
            }
            ListEmptyComponent={
              <EmptyState
                icon="sprout"
                title="Your garden starts here"
                message="A zone is a part of your garden that you photograph over time, such as a bed, the lawn or a planter."
              >
                <Button title="Create your first zone" icon="plus" onPress={openEditor} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
      <FloatingButton icon="plus" label="Add zone" onPress={openEditor} />
    </>
  );
}
