import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { showErrorToast } from '@/components/common/ToastHost';
import { Account } from '@/service/account/Account';
import type { StoredSession } from '@/service/account/sessionStorage';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({
  session,
  children,
}: PropsWithChildren<{ session: StoredSession }>): ReactElement {
  const services = useServices();
  const { endSession } = useSession();
  const [account] = useState(
    () => new Account(services, session, { onSessionEnd: endSession, onError: showErrorToast }),
  );

  useEffect(() => account.startSync(), [account]);

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={account.queryClient}
        persistOptions={account.queryCacheFile.persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
