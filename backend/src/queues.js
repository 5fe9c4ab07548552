/**
 * Gives `inTurn(asker, call)`, which runs each asker's calls one at a time, in order. However much
 * one asks for, another then waits behind at most one of its calls.
 */
export function createQueues() {
  // Each call is chained to the last, since a `p-limit` for every upload cost 2% of a check-in.
  const lastCalls = new Map();
  return (asker, call) => {
    const result = (lastCalls.get(asker) ?? Promise.resolve()).then(call);
    const forget = () => void (lastCalls.get(asker) === ended && lastCalls.delete(asker));
    const ended = result.then(forget, forget);
    lastCalls.set(asker, ended);
    return result;
  };
}
