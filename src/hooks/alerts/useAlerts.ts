import { showSuccessToast } from '@/components/common/ToastHost';
import { useAccount } from '@/contexts/AccountContext';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import { useServerMutation, type Mutation } from '@/hooks/common/useServerMutation';
import { queryKeys } from '@/service/account/queryKeys';
import { listAlerts, updateAlert } from '@/service/api/alerts.service';
import type { Alert, AlertPage } from '@/types/api.generated';

/** Daily jobs and camera photos raise alerts while the app is open. */
const POLL_INTERVAL_MS = 60_000;

interface AlertClosure {
  id: string;
  state: 'dismissed' | 'resolved';
}

/** The open alerts of one plant, or of the whole garden. */
export function useAlerts(plantId?: string): PagedQuery<Alert, AlertPage> {
  const { http } = useAccount();
  return usePagedQuery(
    queryKeys.alerts(plantId),
    (cursor) => listAlerts(http, { plantId, cursor }),
    POLL_INTERVAL_MS,
  );
}

export function useCloseAlert(): Mutation<AlertClosure, void> {
  const reopenAlert = useServerMutation((http, id: string) => updateAlert(http, id, 'open'));
  return useServerMutation(async (http, { id, state }: AlertClosure) => {
    await updateAlert(http, id, state);
    showSuccessToast(state === 'dismissed' ? 'Alert dismissed' : 'Alert resolved', () =>
      reopenAlert.mutate(id),
    );
  });
}
