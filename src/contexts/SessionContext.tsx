import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  deleteSession,
  loadSession,
  saveSession,
  type StoredSession,
} from '@/service/account/sessionStorage';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SessionControls {
  session: StoredSession | null;
  startSession: (session: StoredSession) => Promise<void>;
  endSession: () => Promise<void>;
}

const SessionContext = createContext<SessionControls | null>(null);

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { secureStore } = useServices();
  const [session, setSession] = useState<StoredSession | null>();

  useEffect(() => {
    // An unreadable keychain entry means signing in again.
    loadSession(secureStore).then(setSession, () => setSession(null));
  }, [secureStore]);

  const controls = useMemo<SessionControls>(
    () => ({
      session: session ?? null,
      startSession: async (newSession) => {
        await saveSession(secureStore, newSession);
        setSession(newSession);
      },
      endSession: async () => {
        setSession(null);
        await deleteSession(secureStore);
      },
    }),
    [secureStore, session],
  );

  return session === undefined ? null : (
    <SessionContext value={controls}>{children}</SessionContext>
  );
}

export function useSession(): SessionControls {
  return useRequiredContext(SessionContext, 'SessionContext');
}
