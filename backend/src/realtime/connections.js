import { z } from 'zod';
import { flagField, idField } from '@family/common/inputs';
import { toRefusal } from '../http/failures.js';
import { identify } from '../services/base/callers.js';
import { startWatching, stopWatching } from '../services/location/presence.js';
import { isPaced } from './engines.js';
import { startHeartbeat } from './heartbeat.js';
import { deviceRoom, screenRoom } from './sockets.js';

const MAX_SOCKETS = 100;

const memberIdPayload = z.union([
  idField,
  z.object({ memberId: idField }).transform(({ memberId }) => memberId),
]);

/** What the app may send. An event that is malformed or not allowed has no effect and no answer. */
export const SOCKET_EVENTS = {
  'presence:watching': {
    payload: memberIdPayload,
    async handle(ctx, socket, memberId) {
      if (!socket.rooms.has(screenRoom(socket.data.deviceId))) return;
      const viewer = { socketId: socket.id, deviceId: socket.data.deviceId };
      if (await startWatching(ctx, viewer, memberId)) socket.data.hasWatched = true;
    },
  },
  'presence:idle': {
    payload: memberIdPayload,
    handle: (ctx, socket, subjectMemberId) =>
      stopWatching(ctx, { socketId: socket.id, subjectMemberId }),
  },
  // In the background, other members' updates would only keep the phone's radio on.
  'app:background': {
    payload: flagField,
    async handle(ctx, socket, inBackground) {
      const room = screenRoom(socket.data.deviceId);
      if (!inBackground) return socket.connected && socket.join(room);
      socket.leave(room);
      return endLeases(ctx, socket);
    },
  },
};

function endLeases(ctx, socket) {
  return socket.data.hasWatched && stopWatching(ctx, { socketId: socket.id });
}

// Every position is sent to each socket, so an account's oldest makes room for one too many.
function keepWithinLimit(ctx, socket) {
  const room = `${socket.data.limitKey}:all`;
  socket.join(room);
  const ids = socket.nsp.adapter.rooms.get(room);
  if (ids.size <= Math.ceil(MAX_SOCKETS * ctx.settings.rateLimitScale)) return;
  const [oldestId] = ids;
  socket.nsp.sockets.get(oldestId).disconnect(true);
}

export function acceptConnections(io, ctx) {
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.data.deviceId = ctx.tokens.deviceIdOf(token);
      socket.data.limitKey = ctx.tokens.limitKeyOf(token);
      await ctx.limits.spend('socketEvent', socket.data.limitKey);
      await identify(ctx, socket.data.deviceId);
      next();
    } catch (error) {
      const refusal = toRefusal(error, ctx.log);
      next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    const { deviceId, limitKey } = socket.data;
    keepWithinLimit(ctx, socket);
    socket.join(deviceRoom(deviceId));
    if (socket.handshake.auth.background !== true) socket.join(screenRoom(deviceId));
    if (isPaced(socket.request)) startHeartbeat(ctx, socket);

    // Events are handled one at a time, so that "idle" never overtakes the "watching" before it.
    let last = Promise.resolve();
    const inTurn = (work) => {
      const turn = last.then(work).catch((error) => toRefusal(error, ctx.log));
      last = ctx.background.run('A socket event', () => turn);
    };

    socket.onAny((event, payload) => {
      inTurn(async () => {
        await ctx.limits.spend('socketEvent', limitKey);
        const rule = Object.hasOwn(SOCKET_EVENTS, event) ? SOCKET_EVENTS[event] : null;
        const parsed = rule?.payload.safeParse(payload);
        if (parsed?.success) await rule.handle(ctx, socket, parsed.data);
      });
    });
    socket.on('disconnect', () => inTurn(() => endLeases(ctx, socket)));
  });
}
