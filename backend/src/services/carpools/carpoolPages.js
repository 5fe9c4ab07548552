import { USUAL_ENTRIES_PER_PAGE } from '@family/common/carpoolInputs';
import pLimit from 'p-limit';
import { listEntries, listLegsOfEntries } from '../../models/carpoolEntries.js';
import { listEvents } from '../../models/events.js';
import { countDrivesByFamily, hasLegsEndedBy, listLegIds } from '../../models/legs.js';
import { listMembers } from '../../models/members.js';
import { letCheckInsThrough } from '../base/work.js';
import { joinedCarpool } from './carpoolAccess.js';
import { carpoolView, eventView, legViews } from './carpoolViews.js';
import { firstUnknownLocation } from './destinations.js';

const ROWS_PER_PART = 20;

// Every open app asks at once after a change. Reading two at a time, each after a pause,
// leaves both time and database connections for check-ins.
const twoAtATime = pLimit(2);

/**
 * A carpool with some of its events and legs: a page when the query asks for one, the entries
 * that it names in `ids`, or else all of them, in parts.
 */
export function describeCarpool(ctx, caller, carpoolId, query) {
  return twoAtATime(() =>
    letCheckInsThrough().then(() => readCarpool(ctx, caller, carpoolId, query)),
  );
}

async function readCarpool(ctx, caller, carpoolId, query) {
  const carpool = await joinedCarpool(ctx, caller, carpoolId);
  const isPaged = ['limit', 'after', 'show', 'past', 'ids'].some((name) => query[name]);
  const endingAfter = query.endingAfter ?? (isPaged ? ctx.clock.now() : undefined);
  const read = query.ids ? readNamed : isPaged ? readPage : readWhole;
  const [view, hasEarlierLegs, entries] = await Promise.all([
    detailedView(ctx, caller, carpool),
    endingAfter !== undefined && hasLegsEndedBy(ctx.db, carpoolId, endingAfter),
    read(ctx, caller, carpool, { ...query, endingAfter }),
  ]);
  return { carpool: view, hasEarlierLegs, next: null, ...entries };
}

async function detailedView(ctx, caller, carpool) {
  const view = await carpoolView(ctx, caller, carpool);
  const drives = await countDrivesByFamily(ctx.db, carpool.id);
  const withDrives = (family) => ({ ...family, drives: drives.get(family.id) ?? 0 });
  const organizes = caller.familyId === carpool.organizerFamilyId;
  return {
    ...view,
    families: view.families.map(withDrives),
    unknownLocation: organizes ? await firstUnknownLocation(ctx, carpool) : null,
  };
}

async function filterFor(ctx, caller, show) {
  if (!show) return null;
  const members = await listMembers(ctx.db, caller.familyId);
  return { show, memberIds: members.map(({ id }) => id), now: ctx.clock.now() };
}

async function readPage(ctx, caller, carpool, { limit = USUAL_ENTRIES_PER_PAGE, show, ...range }) {
  const filter = await filterFor(ctx, caller, show);
  const found = await listEntries(ctx.db, carpool.id, { ...range, filter, limit: limit + 1 });
  const entries = found.slice(0, limit);
  const ids = entries.map(({ id }) => id);
  return {
    ...(await readNamed(ctx, caller, carpool, { ids, past: range.past })),
    next: found.length > limit ? `${entries.at(-1).at}_${entries.at(-1).id}` : null,
  };
}

async function readNamed(ctx, caller, carpool, { ids, show, past }) {
  const rows = await listLegsOfEntries(ctx.db, carpool.id, ids, await filterFor(ctx, caller, show));
  const shown = new Set(rows.filter((leg) => leg.isShown).map((leg) => leg.entryId));
  const legIds = rows.filter((leg) => shown.has(leg.entryId)).map((leg) => leg.id);
  const events = await eventViews(ctx, carpool, [...shown]);
  return {
    events: past ? events.reverse() : events,
    legs: (await legViews(ctx, caller, { legIds })).sort(byEntry(past ? -1 : 1)),
  };
}

/** The legs of one entry keep their order, which is by time. */
function byEntry(direction) {
  const place = (leg) => `${leg.eventStart ?? leg.windowStart} ${leg.eventId ?? leg.id}`;
  return (a, b) => direction * (Number(place(a) > place(b)) - Number(place(a) < place(b)));
}

async function eventViews(ctx, carpool, ids) {
  return (await listEvents(ctx.db, { ids })).map((event) => eventView(carpool, event));
}

async function readWhole(ctx, caller, carpool, { endingAfter }) {
  const legs = await listLegIds(ctx.db, { carpoolId: carpool.id, endingAfter });
  return legsWithEvents(ctx, caller, carpool, legs);
}

/**
 * The views of any number of `legs` and of their events. A season's legs with their riders run to
 * megabytes, so each list comes in parts that are read only as the reply is sent.
 */
export function legsWithEvents(ctx, caller, carpool, legs) {
  const eventIds = [...new Set(legs.flatMap(({ eventId }) => eventId ?? []))];
  async function* inParts(ids, read) {
    for (let start = 0; start < ids.length; start += ROWS_PER_PART) {
      // The reader's family may have been removed since the reply began.
      await joinedCarpool(ctx, caller, carpool.id);
      yield read(ids.slice(start, start + ROWS_PER_PART));
    }
  }
  return {
    events: inParts(eventIds, (ids) => eventViews(ctx, carpool, ids)),
    legs: inParts(
      legs.map(({ id }) => id),
      (legIds) => legViews(ctx, caller, { legIds }),
    ),
  };
}
