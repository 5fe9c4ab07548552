import { useEffect } from 'react';
import { onSocketEvent } from '../api/socket';
import { useLatest } from './useLatest';

export function useSocketEvent(name, listener) {
  const latestListener = useLatest(listener);
  useEffect(() => onSocketEvent(name, latestListener), [name, latestListener]);
}
