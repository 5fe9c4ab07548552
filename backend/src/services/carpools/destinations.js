import { eraseDestinationsOf } from '../../models/carpools.js';
import {
  eraseEventPointsOf,
  findEvent,
  listEvents,
  listLocationsWithNoPoint,
  NO_POINT,
  saveEventChanges,
} from '../../models/events.js';
import { findClearMatch } from '../region/addresses.js';
import { wordsOf } from '../schedules/text.js';
import { organizedCarpool, tellCarpoolChanged } from './carpoolAccess.js';
import { alertOrganizers } from './organizerAlerts.js';

const LOCATIONS_ASKED_AT_ONCE = 50;
const NOT_YET_KNOWN = /^(?:tb[acd]|to be (?:announced|confirmed|decided|determined))$/;
const PART_OF_A_GROUND = /^ (?:field|pitch|court|diamond|rink|sheet|gym|lane|room) \w{1,3}$/;

/** "Oak Park" and "Oak Park, Field 7" name Oak Park. "Oak Park, Elkmoor" may be another one. */
function namesDestination({ destinationName }, location) {
  if (destinationName === null) return false;
  const [name, key] = [destinationName, location].map(wordsOf);
  return key === name || (key.startsWith(name) && PART_OF_A_GROUND.test(key.slice(name.length)));
}

/** "TBD" names no place, so two events there need not be at the same one. */
export const namesAPlace = (location) => location !== '' && !NOT_YET_KNOWN.test(wordsOf(location));

function needsOwnPoint(carpool, location) {
  return namesAPlace(location) && !namesDestination(carpool, location);
}

export const isSameLocation = (a, b) =>
  a.location === b.location || wordsOf(a.location) === wordsOf(b.location);

export const isSamePoint = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

export function carpoolDestination({ destinationName, destinationLat, destinationLng }) {
  if (destinationName === null) return null;
  return { name: destinationName, lat: destinationLat, lng: destinationLng };
}

/** Where an event is, as `{ name, lat, lng }`, or null when that is not known. */
export function eventDestination(carpool, { location, lat, lng, title }) {
  if (lat !== null) return { name: location || title, lat, lng };
  const goesThere = location === '' || namesDestination(carpool, location);
  return goesThere ? carpoolDestination(carpool) : null;
}

export async function legDestination(ctx, carpool, { eventId }) {
  if (!eventId) return carpoolDestination(carpool);
  return eventDestination(carpool, await findEvent(ctx.db, eventId));
}

/** An event's columns for a point. A copy of the destination remembers whose place it was. */
export function pointColumns(carpool, { lat, lng }, pointSource) {
  const isCopy = lat === carpool.destinationLat && lng === carpool.destinationLng;
  return { lat, lng, pointSource, pointFamilyId: isCopy ? carpool.destinationFamilyId : null };
}

/**
 * Gives a function from each of these locations to an event's point columns: the organizer's
 * earlier answer, or else the address search's one clear match. Call it outside a transaction.
 */
export async function lookUpLocations(ctx, carpool, locations) {
  const wanted = [...new Set(locations)].filter((location) => needsOwnPoint(carpool, location));
  const answers = wanted.length > 0 ? await earlierAnswers(ctx, carpool) : null;
  const found = new Map();
  for (const location of wanted) {
    const answer = answers.get(wordsOf(location));
    const match = !answer && (await findClearMatch(ctx, location, carpoolDestination(carpool)));
    found.set(location, match ? pointColumns(carpool, match, 'search') : answer);
  }
  return (location) => found.get(location) ?? NO_POINT;
}

async function earlierAnswers(ctx, carpool) {
  const events = await listEvents(ctx.db, { carpoolId: carpool.id, pointSource: 'organizer' });
  return new Map(
    events.map(({ location, lat, lng, pointSource, pointFamilyId }) => [
      wordsOf(location),
      { lat, lng, pointSource, pointFamilyId },
    ]),
  );
}

/** The soonest location that the organizer has to be asked about, or null. */
export async function firstUnknownLocation(ctx, carpool) {
  const locations = await listLocationsWithNoPoint(ctx.db, carpool.id, ctx.clock.now());
  return locations.find(({ location }) => needsOwnPoint(carpool, location))?.location ?? null;
}

/** The distinct locations of coming events that have no destination, the soonest first. */
export async function listUnknownLocations(ctx, caller, carpoolId) {
  const carpool = await organizedCarpool(ctx, caller, carpoolId);
  const unknown = new Map();
  const locations = await listLocationsWithNoPoint(ctx.db, carpoolId, ctx.clock.now());
  for (const { location, events } of locations) {
    const key = wordsOf(location);
    if (unknown.has(key)) unknown.get(key).events += events;
    else if (needsOwnPoint(carpool, location)) unknown.set(key, { location, events });
  }
  return {
    count: unknown.size,
    locations: [...unknown.values()].slice(0, LOCATIONS_ASKED_AT_ONCE),
  };
}

/** Events that name the old destination keep going there when the carpool gets another. */
export async function keepNamedDestination(ctx, before, after) {
  const events = (await listEvents(ctx.db, { carpoolId: before.id })).filter(
    ({ lat, location }) =>
      lat === null && namesDestination(before, location) && !namesDestination(after, location),
  );
  const copy = () => pointColumns(before, carpoolDestination(before), 'organizer');
  await saveEventChanges(
    ctx.db,
    events.map((event) => ({ before: event, after: { ...event, ...copy() } })),
  );
}

/** Erases every copy of a family's places. Call it once the family is out of its carpools. */
export async function eraseFamilyDestinations(ctx, familyId) {
  const carpools = await eraseDestinationsOf(ctx.db, familyId);
  const changedIds = new Set(await eraseEventPointsOf(ctx.db, familyId));
  for (const carpool of carpools) {
    changedIds.add(carpool.id);
    await alertOrganizers(ctx, carpool, {
      title: `${carpool.name} needs a destination`,
      body: 'Its destination was erased with the family that gave it. Choose one of your places.',
      data: { type: 'carpool:destination' },
    });
  }
  for (const carpoolId of changedIds) await tellCarpoolChanged(ctx, carpoolId);
}
