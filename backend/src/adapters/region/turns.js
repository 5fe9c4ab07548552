import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

const MAX_ASKERS = 1000;

/**
 * Gives `inTurn(asker, call)`, which runs each asker's calls one at a time. However much one
 * account asks for, another then waits behind at most one of its calls.
 */
export function createTurns() {
  const queues = new LRUCache({ max: MAX_ASKERS, memoMethod: () => pLimit(1) });
  return (asker, call) => queues.memo(asker ?? 'the server')(call);
}
