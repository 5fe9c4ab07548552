import { PRESENCE_RENEWAL_MS } from '@family/common/limits';
import { useEffect } from 'react';
import { emitSocketEvent, onSocketEvent } from '../api/socket';
import { useOnScreen } from './useOnScreen';

// The server keeps one lease for each socket and member, so two screens that show the same
// member share it, and only the last to leave says "idle".
const screensWatching = new Map();

function watch(memberId) {
  const renew = () => emitSocketEvent('presence:watching', memberId);
  screensWatching.set(memberId, (screensWatching.get(memberId) ?? 0) + 1);
  renew();
  const timer = setInterval(renew, PRESENCE_RENEWAL_MS);
  const stopListening = onSocketEvent('connect', renew);

  return () => {
    clearInterval(timer);
    stopListening();
    screensWatching.set(memberId, screensWatching.get(memberId) - 1);
    // Waits for the next screen's effects, which may take the lease over.
    queueMicrotask(() => {
      if (screensWatching.get(memberId) !== 0) return;
      screensWatching.delete(memberId);
      emitSocketEvent('presence:idle', memberId);
    });
  };
}

/** Asks these members' phones for live positions, for as long as this screen can be seen. */
export function usePresence(memberIds) {
  const onScreen = useOnScreen();
  const watched = onScreen ? memberIds.join() : '';

  useEffect(() => {
    const stops = watched.split(',').filter(Boolean).map(watch);
    return () => stops.forEach((stop) => stop());
  }, [watched]);
}
