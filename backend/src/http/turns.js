import { inTurn } from '../services/base/turns.js';

/** Makes each account's calls take turns, so that a burst from one holds up no other family. */
export function takeTurns(api) {
  api.addHook('onRoute', (route) => {
    // Check-ins take their turns in their own batches.
    if (route.access === 'public' || route.access === 'device') return;
    const { handler } = route;
    route.handler = (request, reply) =>
      inTurn(request.caller.accountId ?? request.caller.deviceId, () => handler(request, reply));
  });
}
