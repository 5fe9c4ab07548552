import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { nextReleaseAt, releaseHeldEvents } from '@family/common/arrivals';
import { MINUTE, SECOND } from '@family/common/time';
import { insertPlaceEvents } from '../../models/placeEvents.js';
import { listMemberIdsWithDueEvents, lockStates, saveStates } from '../../models/trackingStates.js';
import { transact } from '../base/work.js';
import { sendPlaceEvents } from './placeAlerts.js';

// One fix can cross 100 places with 29 watchers each, which is too much for one transaction. So a
// stored event waits in its member's `unsentEvents`, and each transaction sends only a few.

export const EVENTS_SENT_PER_SLICE = 4;
const LATE_AFTER_MS = 10 * MINUTE;
const TAKE_OVER_AFTER_MS = 30 * SECOND;

/**
 * Gathers one transaction's events, for any number of members, so that `finish` stores and sends
 * them all with the same few queries.
 */
export function createEventBatch() {
  const toStore = [];
  const toSend = [];
  return {
    /**
     * Takes the `{ placeId, type, at }` events that a member has raised, and queues them to be
     * sent. Of those that were late at `now`, only the last for each place stays in the queue.
     */
    add(state, raised, now) {
      if (raised.length === 0) return;
      const events = raised.map((event) => ({ ...event, id: randomUUID() }));
      toStore.push(...events.map((event) => ({ ...event, memberId: state.memberId })));
      const unsent = [
        ...JSON.parse(state.unsentEvents ?? '[]'),
        ...events.map((event) => ({ ...event, late: now - event.at > LATE_AFTER_MS })),
      ];
      const lastLate = new Map(
        unsent.filter(({ late }) => late).map(({ placeId, id }) => [placeId, id]),
      );
      state.unsentEvents = JSON.stringify(
        unsent.filter(({ id, placeId, late }) => !late || lastLate.get(placeId) === id),
      );
    },

    /** Takes up to `limit` events off a member's queue to be sent, and says how many it took. */
    sendQueued(state, limit) {
      if (state.unsentEvents === null || limit === 0) return 0;
      const unsent = JSON.parse(state.unsentEvents);
      const sending = unsent.splice(0, limit);
      state.unsentEvents = unsent.length > 0 ? JSON.stringify(unsent) : null;
      toSend.push(...sending.map((event) => ({ ...event, memberId: state.memberId })));
      return sending.length;
    },

    async finish(ctx) {
      await insertPlaceEvents(ctx.db, toStore);
      await sendPlaceEvents(ctx, toSend);
    },
  };
}

/**
 * Writes `visits` into a member's state, with the time at which `releaseDueEvents` should look at
 * it. While more slices are to come, that job stays away unless they stop, as they do in a crash.
 */
export function keepVisits(state, visits, now, { hasMorePoints = false } = {}) {
  const isUnfinished = hasMorePoints || state.unsentEvents !== null;
  state.visits = JSON.stringify(visits);
  state.releaseAt = isUnfinished ? now + TAKE_OVER_AFTER_MS : nextReleaseAt(visits);
}

/** Raises the events that were held back as repeats, once their five minutes have ended. */
export async function releaseDueEvents(ctx) {
  for (const memberId of await listMemberIdsWithDueEvents(ctx.db, ctx.clock.now())) {
    let isDone = false;
    while (!isDone) {
      isDone = await transact(ctx, (ctx) => releaseSlice(ctx, memberId));
      await letOthersRun();
    }
  }
}

async function releaseSlice(ctx, memberId) {
  const [state] = await lockStates(ctx.db, [memberId]);
  if (!state) return true;
  const now = ctx.clock.now();
  const visits = JSON.parse(state.visits);
  const events = createEventBatch();
  events.add(state, releaseHeldEvents(visits, now), now);
  events.sendQueued(state, EVENTS_SENT_PER_SLICE);
  await events.finish(ctx);
  keepVisits(state, visits, now);
  await saveStates(ctx.db, [state]);
  return state.unsentEvents === null;
}
