import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { followTheNetwork } from '@/services/connection';
import { useServices } from '@/services/services';
import { useStore } from '@/state/Store';

import { AccountsOnPhone } from './AccountsOnPhone';
import { SessionStore, type Session } from './SessionStore';

const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext);
}

export function useSession(): Session {
  return useStore(useSessionStore(), (session) => session);
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(
    () => new SessionStore(services.client, new AccountsOnPhone(AsyncStorage, services)),
  );

  useEffect(() => {
    followTheNetwork();
    return store.start();
  }, [store]);

  return <SessionContext value={store}>{children}</SessionContext>;
}
