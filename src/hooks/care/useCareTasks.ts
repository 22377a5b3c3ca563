import { useMutation, useQuery } from '@tanstack/react-query';
import type { QueryState } from '@/components/common/QueryView';
import { showSuccessToast } from '@/components/common/ToastHost';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import { useOperationsOfKind } from '@/hooks/sync/useOperations';
import { queryKeys } from '@/service/account/queryKeys';
import { listCareTasks } from '@/service/api/care.service';
import { listAllItems } from '@/service/api/listAllItems';
import type { CareTask } from '@/types/api.generated';

const OPEN_TASK_PAGE_SIZE = 500;
const HISTORY_PAGE_SIZE = 5;

/** The whole garden's open tasks, so that filters work offline, without those closed in the queue. */
export function useOpenCareTasks(): QueryState<CareTask[]> {
  const { http } = useAccount();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: queryKeys.openCareTasks,
    queryFn: () =>
      listAllItems((cursor) => listCareTasks(http, { cursor, limit: OPEN_TASK_PAGE_SIZE })),
  });
  const queuedStateById = new Map(
    useOperationsOfKind('updateCareTask').map(({ request }) => [request.taskId, request.state]),
  );
  return {
    data: data?.filter(({ id }) => (queuedStateById.get(id) ?? 'open') === 'open'),
    error,
    isPaused,
    refetch,
  };
}

export function useCareHistory(plantId: string): PagedQuery<CareTask> {
  const { http } = useAccount();
  return usePagedQuery(queryKeys.careHistory(plantId), (cursor) =>
    listCareTasks(http, { plantId, state: 'done', cursor, limit: HISTORY_PAGE_SIZE }),
  );
}

export function useCloseTasks(): (tasks: CareTask[], state: 'done' | 'skipped') => void {
  const { queue } = useAccount().sync;
  const { system } = useServices();
  const { mutate: setTaskState } = useMutation({
    mutationFn: async ({ tasks, state }: { tasks: CareTask[]; state: CareTask['state'] }) => {
      const completedAt = new Date().toISOString();
      for (const { id: taskId, zoneId, plantId } of tasks) {
        await queue.enqueueRequest({
          kind: 'updateCareTask',
          zoneId,
          plantId,
          taskId,
          state,
          completedAt,
        });
      }
    },
  });
  return (tasks, state) => {
    setTaskState({ tasks, state });
    system.playHaptic();
    showSuccessToast(state === 'done' ? 'Marked as done' : 'Skipped', () =>
      setTaskState({ tasks, state: 'open' }),
    );
  };
}
