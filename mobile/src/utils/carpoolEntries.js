import { seenFrom } from '@family/common/legs';
import { legAt } from './rideWords';

// An entry of a carpool's list is `{ id, at, event, legs }`: an event with its legs, or a leg with
// no event.

export const entryIdOf = (leg) => leg.eventId ?? leg.id;

export const entryTimeOf = (leg) => leg.eventStart ?? leg.windowStart;

export function entriesOf({ events = [], legs }) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const entries = new Map();
  for (const leg of legs) {
    // A copy that the first release saved has no events, so each of its legs stands alone.
    const event = eventsById.get(leg.eventId) ?? null;
    const { id } = event ?? leg;
    if (!entries.has(id)) entries.set(id, { id, at: entryTimeOf(leg), event, legs: [] });
    entries.get(id).legs.push(leg);
  }
  return [...entries.values()];
}

export const isStillOn = (leg, now) => !['done', 'cancelled'].includes(legAt(leg, now).state);

/**
 * The last moment at which one of this entry's legs opened, started or ended. The entry has looked
 * the same since, so it needs drawing again only when this value changes.
 */
export function lastChangeOf({ legs }, now) {
  const moments = legs.flatMap(({ windowStart, windowEnd }) => {
    const start = Date.parse(windowStart);
    return [seenFrom({ windowStart: start }), start, Date.parse(windowEnd)];
  });
  return Math.max(0, ...moments.filter((moment) => moment <= now));
}

export const hasRiderFrom = (leg, familyId) =>
  leg.riders.some((rider) => rider.familyId === familyId);

/** Applies one of the server's filters to what is already loaded, which also works offline. */
export function filterEntries(entries, show, { familyId, now }) {
  const matches = {
    all: () => true,
    mine: (leg) => leg.driverFamilyId === familyId || hasRiderFrom(leg, familyId),
    needsDriver: (leg) => legAt(leg, now).state === 'open',
  };
  return entries.filter(({ legs }) => legs.some(matches[show]));
}

/** Those of `drives` whose windows overlap this leg's. */
export function clashesOf(leg, drives) {
  return drives.filter(
    (drive) =>
      drive.id !== leg.id && drive.windowStart < leg.windowEnd && leg.windowStart < drive.windowEnd,
  );
}
