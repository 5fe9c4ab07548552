import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { logFailure } from '../api/logFailure';
import { connectSocket, onSocketEvent } from '../api/socket';
import { startTracking } from '../tracking';
import { createSessionStore } from './sessionStore';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const [store] = useState(createSessionStore);
  const session = useSyncExternalStore(store.subscribe, store.read);
  const deviceId = session.device?.id;
  const memberId = session.member?.id;

  useEffect(() => store.open(), [store]);

  // The socket and tracking outlive the screens. Only a wipe ends them.
  useEffect(() => {
    if (!deviceId) return undefined;
    connectSocket();
    const refresh = () => store.actions.refreshSession().catch(logFailure('refresh the session'));
    const stops = ['connect', 'family:changed'].map((name) => onSocketEvent(name, refresh));
    return () => stops.forEach((stop) => stop());
  }, [deviceId, store]);

  useEffect(() => {
    if (memberId) startTracking().catch(logFailure('start tracking'));
  }, [deviceId, memberId]);

  const value = useMemo(
    () => ({ ...session, ...store.actions, isGuardian: session.member?.role === 'guardian' }),
    [session, store],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession() {
  return useContext(SessionContext);
}
