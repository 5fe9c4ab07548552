/** A clock that runs with real time and can be moved, or with `frozenAt` moves only when told. */
export function createClock({ frozenAt } = {}) {
  const base = frozenAt === undefined ? () => Date.now() : () => frozenAt;
  let offsetMs = 0;
  return {
    now: () => base() + offsetMs,
    advance: (ms) => void (offsetMs += ms),
    set: (time) => void (offsetMs = new Date(time).getTime() - base()),
  };
}
