import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { listConsentsToResume } from '../../api/consents';
import { logFailure } from '../../api/logFailure';
import { useSession } from '../../context/SessionContext';
import { useAppActive } from '../../hooks/useAppActive';
import { useLatest } from '../../hooks/useLatest';
import { useSocketEvent } from '../../hooks/useSocketEvent';

const NOT_INTERRUPTED = ['DeviceSetup', 'Invite', 'LinkDevice'];

/** Takes a guardian who opens the app back to a consent that they left unfinished, once for each. */
export default function ConsentResumer() {
  const navigation = useNavigation();
  const { isGuardian } = useSession();
  const active = useAppActive();
  const offered = useRef(new Set());
  const missedLook = useRef(false);

  async function resume() {
    const consents = await listConsentsToResume();
    const { name, params } = navigation.getCurrentRoute();
    if (NOT_INTERRUPTED.includes(name)) return;
    const consent = consents.find(({ id, childMemberId }) =>
      name === 'Consent' ? childMemberId === params.memberId : !offered.current.has(id),
    );
    if (!consent) return;
    offered.current.add(consent.id);
    navigation.navigate('Consent', { memberId: consent.childMemberId, resumed: consent.id });
  }

  const look = useLatest(() => {
    missedLook.current = false;
    resume().catch((error) => {
      missedLook.current = true;
      logFailure('look for an unfinished consent')(error);
    });
  });

  useEffect(() => {
    if (isGuardian && active) look();
  }, [isGuardian, active, look]);
  useSocketEvent('connect', () => missedLook.current && look());

  return null;
}
