import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAppActive } from '../hooks/useAppActive';
import { createFamilyStore } from './familyStore';
import { useSession } from './SessionContext';

const FamilyContext = createContext(null);

export function FamilyProvider({ children }) {
  const { member, device } = useSession();
  const memberId = member?.id;
  const deviceId = device?.id;
  const active = useAppActive();
  const store = useMemo(() => createFamilyStore({ memberId, deviceId }), [memberId, deviceId]);
  const family = useSyncExternalStore(store.subscribe, store.read);

  useEffect(() => (memberId ? store.open() : undefined), [memberId, store]);

  // Positions are not sent to an app in the background, so it catches up on return.
  useEffect(() => {
    if (active) store.refreshFamily();
  }, [active, store]);

  const value = useMemo(
    () => ({
      ...family,
      me: family.members.find(({ id }) => id === memberId) ?? null,
      refreshFamily: store.refreshFamily,
    }),
    [family, memberId, store],
  );
  return <FamilyContext value={value}>{children}</FamilyContext>;
}

export function useFamily() {
  return useContext(FamilyContext);
}
