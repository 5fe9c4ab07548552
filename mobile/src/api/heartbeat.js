import { MINUTE, SECOND } from '@family/common/time';

const LONGEST_GRACE_MS = 30 * SECOND;

/**
 * Follows the beats of one connection. `onBeat(idleMs)` says how long the connection had been idle
 * before one, and `onOverdue()` that one did not come.
 */
export function followBeats(socket, { onBeat, onOverdue }) {
  let paceMs = null;
  let beatAt = Date.now();
  let trafficAt = beatAt;
  let dueBy = Infinity;
  let timer;

  function expectBeat(waitMs) {
    const limitMs = waitMs + Math.min(paceMs, LONGEST_GRACE_MS);
    dueBy = Date.now() + limitMs;
    clearTimeout(timer);
    timer = setTimeout(onOverdue, limitMs);
  }

  // The server answers with a beat at once, and counts the pace from then.
  function ask() {
    socket.emit('beat:pace', paceMs / SECOND);
    beatAt = Date.now();
    expectBeat(0);
  }

  function hearBeat(answer) {
    answer();
    const idleMs = Date.now() - trafficAt;
    trafficAt = beatAt = Date.now();
    expectBeat(paceMs);
    onBeat(idleMs);
  }

  function noteTraffic(event) {
    if (event !== 'beat') trafficAt = Date.now();
  }

  socket.on('beat', hearBeat).onAny(noteTraffic).onAnyOutgoing(noteTraffic);
  return {
    /** Android's timers count only time awake, so each wake looks at the wall clock as well. */
    keepPace(wantedMs) {
      if (Date.now() > dueBy) return onOverdue();
      const wasClockSetBack = Date.now() < beatAt;
      if (wantedMs === paceMs && !wasClockSetBack) return;
      paceMs = wantedMs;
      ask();
    },
    beatEarly() {
      if (Date.now() - beatAt > MINUTE) ask();
    },
    stop() {
      clearTimeout(timer);
      socket.off('beat', hearBeat).offAny(noteTraffic).offAnyOutgoing(noteTraffic);
    },
  };
}
