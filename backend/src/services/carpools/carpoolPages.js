import { USUAL_ENTRIES_PER_PAGE } from '@family/common/carpoolInputs';
import { MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { listEntries, listShownEntryIds } from '../../models/carpoolEntries.js';
import { listParticipants } from '../../models/carpools.js';
import { listEvents } from '../../models/events.js';
import { countDrivesByFamily, hasLegsEndedBy, listLegIds } from '../../models/legs.js';
import { listMembers } from '../../models/members.js';
import { idsOf } from '../base/groupBy.js';
import { inTurn } from '../base/turns.js';
import { joinedCarpool } from './carpoolAccess.js';
import { carpoolView, eventView, legViews } from './carpoolViews.js';
import { firstUnknownLocation } from './destinations.js';

// A part of a long list is about 300 kB. A leg or an event takes as much room as three riders.
const RIDERS_PER_PART = 2000;
const rowsPerPart = (ridersOnEach) => Math.floor(RIDERS_PER_PART / (ridersOnEach + 3));

/** A carpool with one page of its entries, or with those that the query names in `ids`. */
export function describeCarpoolPage(ctx, caller, carpoolId, query) {
  const read = query.ids ? readNamed : readPage;
  return describeCarpool(ctx, caller, carpoolId, { endingAfter: ctx.clock.now(), ...query }, read);
}

/** A carpool with all of its events and legs, which come in parts. */
export function describeWholeCarpool(ctx, caller, carpoolId, query) {
  return describeCarpool(ctx, caller, carpoolId, query, readWhole);
}

// Every open app asks at once after a change, each from an account of its own.
function describeCarpool(ctx, caller, carpoolId, query, readEntries) {
  return inTurn(carpoolId, async () => {
    const carpool = await joinedCarpool(ctx, caller, carpoolId);
    const organizes = caller.familyId === carpool.organizerFamilyId;
    const [entries, view, hasEarlierLegs, drives, unknownLocation] = await Promise.all([
      readEntries(ctx, caller, carpool, query),
      carpoolView(ctx, caller, carpool),
      query.endingAfter !== undefined && hasLegsEndedBy(ctx.db, carpoolId, query.endingAfter),
      // These two go through the whole season, so a list that does not show them does without.
      readEntries === readPage ? null : countDrivesByFamily(ctx.db, carpoolId),
      organizes && !query.show ? firstUnknownLocation(ctx, carpool) : null,
    ]);
    if (drives) for (const family of view.families) family.drives = drives.get(family.id) ?? 0;
    return { carpool: { ...view, unknownLocation }, hasEarlierLegs, next: null, ...entries };
  });
}

async function filterFor(ctx, caller, show) {
  if (show !== 'mine') return show && { show, now: ctx.clock.now() };
  const members = await listMembers(ctx.db, caller.familyId);
  return { show, memberIds: idsOf(members) };
}

async function readPage(ctx, caller, carpool, { limit = USUAL_ENTRIES_PER_PAGE, show, ...range }) {
  const filter = await filterFor(ctx, caller, show);
  const found = await listEntries(ctx.db, carpool.id, { ...range, filter, limit: limit + 1 });
  const entries = found.slice(0, limit);
  const entryIds = idsOf(entries);
  return {
    ...(await entryViews(ctx, caller, carpool, { entryIds, past: range.past })),
    next: found.length > limit ? `${entries.at(-1).at}_${entries.at(-1).id}` : null,
  };
}

async function readNamed(ctx, caller, carpool, { ids, show, past }) {
  const filter = await filterFor(ctx, caller, show);
  const entryIds = await listShownEntryIds(ctx.db, carpool.id, ids, filter);
  return entryViews(ctx, caller, carpool, { entryIds, past });
}

async function entryViews(ctx, caller, carpool, { entryIds, past }) {
  const [events, legs] = await Promise.all([
    eventViews(ctx, carpool, entryIds),
    legViews(ctx, caller, { entryIds }),
  ]);
  return { events: past ? events.reverse() : events, legs: legs.sort(byEntry(past ? -1 : 1)) };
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
export async function legsWithEvents(ctx, caller, carpool, legs) {
  const riders = (await listParticipants(ctx.db, carpool.id)).filter(({ rides }) => rides);
  const eventIds = [...new Set(legs.flatMap(({ eventId }) => eventId ?? []))];
  async function* inParts(ids, size, read) {
    for (let start = 0; start < ids.length; start += size) {
      // The reader's family may have been removed since the reply began.
      await joinedCarpool(ctx, caller, carpool.id);
      yield read(ids.slice(start, start + size));
    }
  }
  return {
    events: inParts(eventIds, rowsPerPart(0), (ids) => eventViews(ctx, carpool, ids)),
    legs: inParts(idsOf(legs), rowsPerPart(Math.min(riders.length, MAX_RIDERS_PER_LEG)), (legIds) =>
      legViews(ctx, caller, { legIds }),
    ),
  };
}
