import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useIsOnline } from '@/contexts/NetworkContext';
import {
  filterByKind,
  type Operation,
  type RequestKind,
  type RequestOfKind,
} from '@/service/sync/operations';

export function useOperations(): readonly Operation[] {
  const { queue } = useAccount().sync;
  return useSyncExternalStore(queue.subscribe, queue.getOperations);
}

export function useOperationsOfKind<Kind extends RequestKind>(
  kind: Kind,
): Operation<RequestOfKind<Kind>>[] {
  const operations = useOperations();
  return useMemo(() => filterByKind(operations, kind), [operations, kind]);
}

/** True when the phone is offline, or when the server did not take the last attempt. */
export function useIsWaitingForConnection(): boolean {
  const isOnline = useIsOnline();
  const isRetrying = useOperations().some(
    ({ state, wasAttempted }) => state === 'pending' && wasAttempted,
  );
  return !isOnline || isRetrying;
}

/** Counts one zone's photos, or the whole garden's. */
export function useUnsentPhotoCount(zoneId?: string): number {
  return useOperationsOfKind('uploadPhoto').filter(
    ({ request, state }) => state !== 'done' && (zoneId === undefined || request.zoneId === zoneId),
  ).length;
}
