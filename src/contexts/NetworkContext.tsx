import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useServices } from './ServicesContext';

const NetworkContext = createContext(true);

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Feeds connectivity and foregrounding to TanStack Query, whose managers the queue also follows. */
export function NetworkProvider({ children }: PropsWithChildren): ReactElement {
  const { system } = useServices();
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());

  useEffect(() => {
    onlineManager.setEventListener(system.subscribeToConnectivity);
    focusManager.setEventListener(system.subscribeToForeground);
  }, [system]);

  return <NetworkContext value={isOnline}>{children}</NetworkContext>;
}

export function useIsOnline(): boolean {
  return use(NetworkContext);
}
