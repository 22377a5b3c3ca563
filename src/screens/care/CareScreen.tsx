import { useState, type ReactElement } from 'react';
import { TaskItem } from '@/components/care/TaskItem';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader, PagedList } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { MetricTile } from '@/components/ui/MetricTile';
import { FilterPills } from '@/components/ui/PillSelector';
import { useCloseTasks, useOpenCareTasks } from '@/hooks/care/useCareTasks';
import { useZones } from '@/hooks/zones/useZones';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CareTask } from '@/types/api.generated';
import { formatCount } from '@/utils/formatting';

export function CareScreen(): ReactElement {
  const tasksQuery = useOpenCareTasks();
  return (
    <QueryView query={tasksQuery} skeletonHeight={160}>
      {(tasks) => <TaskList gardenTasks={tasks} />}
    </QueryView>
  );
}

function TaskList({ gardenTasks }: { gardenTasks: CareTask[] }): ReactElement {
  const navigation = useAppNavigation();
  const closeTasks = useCloseTasks();
  const zones = useZones().data ?? [];
  const [selectedZoneId, setSelectedZoneId] = useState<string>();
  // The selected zone may have been deleted.
  const zoneId = zones.find(({ id }) => id === selectedZoneId)?.id;
  const tasks = gardenTasks.filter((task) => !zoneId || task.zoneId === zoneId);
  const dueWatering = tasks.filter(
    ({ kind, dueStatus }) => kind === 'water' && dueStatus !== 'upcoming',
  );

  function countTasks(dueStatus: CareTask['dueStatus']): number {
    return tasks.filter((task) => task.dueStatus === dueStatus).length;
  }

  return (
    <PagedList
      data={tasks}
      renderItem={({ item }) => (
        <Card>
          <TaskItem
            task={item}
            onOpenPlant={() => navigation.navigate('PlantDetail', { plantId: item.plantId })}
          />
        </Card>
      )}
      ListHeaderComponent={
        <ListHeader>
          <Row gap="sm">
            <MetricTile
              tone={countTasks('overdue') > 0 ? 'critical' : 'neutral'}
              icon="clock-alert-outline"
              label="Overdue"
              value={countTasks('overdue')}
            />
            <MetricTile
              tone="warning"
              icon="calendar-today"
              label="Today"
              value={countTasks('today')}
            />
            <MetricTile
              tone="healthy"
              icon="calendar-arrow-right"
              label="Coming up"
              value={countTasks('upcoming')}
            />
          </Row>
          {zones.length > 1 && (
            <FilterPills
              label="Zone"
              allLabel="All zones"
              records={zones}
              selectedId={zoneId}
              onChange={setSelectedZoneId}
            />
          )}
          {dueWatering.length > 0 && (
            <Button
              isCompact
              icon="watering-can-outline"
              title={`Mark ${formatCount(dueWatering.length, 'plant')} as watered`}
              onPress={() => closeTasks(dueWatering, 'done')}
            />
          )}
          <SyncStatus />
        </ListHeader>
      }
      ListEmptyComponent={
        <EmptyState
          icon="check-all"
          title="Nothing to do"
          message="Watering, feeding and pruning advice appears here for the plants that you add to your zones."
        />
      }
    />
  );
}
