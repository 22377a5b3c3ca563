import type { ReactElement } from 'react';
import { InlineQueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { SecondaryText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Timeline } from '@/components/ui/Timeline';
import { TASK_KINDS } from '@/constants/labels';
import { useCareHistory, useOpenCareTasks } from '@/hooks/care/useCareTasks';
import type { Plant } from '@/types/api.generated';
import { formatDate } from '@/utils/dates';
import { TaskItem } from './TaskItem';

export function PlantCare({ plant }: { plant: Plant }): ReactElement {
  const tasksQuery = useOpenCareTasks();
  const historyQuery = useCareHistory(plant.id);
  const tasks = tasksQuery.data?.filter(({ plantId }) => plantId === plant.id);
  const history = historyQuery.data ?? [];
  return (
    <>
      <SectionCard title="Care">
        <InlineQueryView query={{ ...tasksQuery, data: tasks }}>
          {(openTasks) => openTasks.map((task) => <TaskItem key={task.id} task={task} />)}
        </InlineQueryView>
        {tasks?.length === 0 && (
          <SecondaryText>
            {plant.status === 'active'
              ? 'Nothing to do right now.'
              : 'Tasks return when you mark it as growing.'}
          </SecondaryText>
        )}
      </SectionCard>
      {history.length > 0 && (
        <SectionCard title="Care history">
          <Timeline>
            {history.map(({ id, kind, completedAt }) => (
              <ListRow
                key={id}
                icon={TASK_KINDS[kind].icon}
                title={TASK_KINDS[kind].doneLabel}
                description={completedAt ? formatDate(new Date(completedAt)) : undefined}
              />
            ))}
          </Timeline>
          <ShowMoreButton pagination={historyQuery} />
        </SectionCard>
      )}
    </>
  );
}
