import { useSyncExternalStore } from 'react';
import { fetchServerFacts } from '../api/server';
import { currentServer, onServerChanged } from '../api/serverAddress';
import { useResource } from './useResource';

export function useCurrentServer() {
  return useSyncExternalStore(onServerChanged, currentServer);
}

/** `{ signUps, operator }`, or null until the server has said. No screen waits for it. */
export function useServerFacts() {
  const server = useCurrentServer();
  return useResource(() => server && fetchServerFacts(server), { key: server }).data;
}
