import { callWithoutToken } from './client';

/** Resolves to `{ signUps, operator }`, which a server tells anyone. */
export function fetchServerFacts(address) {
  return callWithoutToken(address, { url: '/server' });
}
