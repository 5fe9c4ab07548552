import { z } from 'zod';
import { CLOSED_PACES_MS, ON_SCREEN_PACE_MS } from '@family/common/heartbeat';
import { MINUTE, SECOND } from '@family/common/time';
import { noteHeardFrom } from '../services/location/heardFrom.js';

const ANSWER_TIMEOUT_MS = MINUTE;
// An app on screen answers every few seconds, which is too often to store.
const STORE_EVERY_MS = 3 * MINUTE;

const pacePayload = z
  .number()
  .min(ON_SCREEN_PACE_MS / SECOND)
  .max(CLOSED_PACES_MS.at(-1) / SECOND);

/**
 * Sends this socket a `beat` at the pace that it asks for, and one at once each time it asks. The
 * server has to keep the time, because a closed Android app's timers stand still.
 */
export function startHeartbeat(ctx, socket) {
  let paceMs = CLOSED_PACES_MS[0];
  let timer = setTimeout(beat, paceMs);
  let isAwaitingAnswer = false;
  let storedAt = ctx.clock.now();

  function beat() {
    clearTimeout(timer);
    isAwaitingAnswer = true;
    timer = setTimeout(() => socket.conn.close(true), ANSWER_TIMEOUT_MS);
    socket.emit('beat', noteAnswer);
  }

  function noteAnswer() {
    clearTimeout(timer);
    isAwaitingAnswer = false;
    timer = setTimeout(beat, paceMs);
    if (ctx.clock.now() - storedAt < STORE_EVERY_MS) return;
    storedAt = ctx.clock.now();
    ctx.background.run('Noting a beat', () => noteHeardFrom(ctx, socket.data.deviceId));
  }

  socket.on('beat:pace', (payload) => {
    const { success, data: seconds } = pacePayload.safeParse(payload);
    if (!success) return;
    paceMs = seconds * SECOND;
    if (!isAwaitingAnswer) beat();
  });
  socket.on('disconnect', () => clearTimeout(timer));
}
