import { dueAt } from '@family/common/legs';
import { DAY } from '@family/common/time';
import { clockWords, dayAndClockWords, rideName } from '../driving/rideWords.js';
import { eventDestination, isSamePoint } from './destinations.js';

// An alert says of each change its `title`, and `describe()`, which is one sentence.

const isOff = (event) => event.cancelledAt !== null;
const differsIn = (column) => (before, after) => before[column] !== after[column];

// A first point for a location that had none is no news, since the place is the same.
function hasMovedOnMap(before, after, carpool) {
  if (before.location !== after.location || isSamePoint(before, after)) return false;
  const from = eventDestination(carpool, before);
  return from !== null && !isSamePoint(from, eventDestination(carpool, after));
}

/** "7:30 PM, not 7:00 PM" for one of an event's times. A new start has given the old time already. */
function newTime(timeOf, before, after, timeZone) {
  const versions = before.start === after.start ? [after, before] : [after];
  const spansDays = versions.some((event) => timeOf(event) - event.start >= DAY);
  const write = spansDays ? dayAndClockWords : clockWords;
  return versions.map((event) => write(timeOf(event), timeZone)).join(', not ');
}

const CANCELLED = {
  applies: (before) => !isOff(before),
  heading: 'is cancelled',
  write: () => 'is cancelled',
};

const EVENT_CHANGES = [
  { applies: isOff, heading: 'is back on', write: () => 'is back on' },
  {
    applies: differsIn('start'),
    heading: 'has a new time',
    write: (before, after, timeZone) => `has moved to ${dayAndClockWords(after.start, timeZone)}`,
  },
  {
    applies: differsIn('end'),
    heading: 'has a new time',
    write: (...change) => `now ends at ${newTime(({ end }) => end, ...change)}`,
  },
  {
    applies: (before, after) =>
      before.arriveBy !== after.arriveBy && dueAt(before) !== dueAt(after),
    heading: 'has a new time',
    write: (...change) => `now needs its riders there by ${newTime(dueAt, ...change)}`,
  },
  {
    applies: differsIn('location'),
    heading: 'has a new place',
    write: (before, after) => `is now at ${after.location || 'the usual place'}`,
  },
  {
    applies: hasMovedOnMap,
    heading: 'has a new place',
    write: () => 'has moved on the map',
  },
  {
    applies: differsIn('title'),
    heading: 'has a new name',
    write: (before, after) => `is now called ${after.title}`,
  },
];

/** The words for a change to an event, or null if nobody needs telling. */
export function eventChangeWords(carpool, before, after) {
  const { timeZone } = carpool;
  const told = (isOff(after) ? [CANCELLED] : EVENT_CHANGES).filter(({ applies }) =>
    applies(before, after, carpool),
  );
  if (told.length === 0) return null;
  return {
    title: `${before.title} ${told[0].heading}`,
    describe() {
      const parts = told.map(({ write }) => write(before, after, timeZone));
      const when = dayAndClockWords(before.start, timeZone);
      return `${before.title} on ${when} ${new Intl.ListFormat('en-US').format(parts)}.`;
    },
  };
}

/** The words for a change to one leg. */
export function legChangeWords({ timeZone }, before, after, eventTitle) {
  const ride = (leg) =>
    `the ${rideName(leg)} on ${dayAndClockWords(leg.windowStart, timeZone)} to ${clockWords(leg.windowEnd, timeZone)}`;
  const subject = `${eventTitle ? `for ${eventTitle}, ` : ''}${ride(before)}`;
  if (after.state === 'cancelled')
    return { title: 'A ride was cancelled', describe: () => `${subject} is cancelled.` };
  return { title: 'A ride has changed', describe: () => `${subject} is now ${ride(after)}.` };
}
