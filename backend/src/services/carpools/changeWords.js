import { dueAt } from '@family/common/legs';
import { clockWords, rideName } from '../driving/rideWords.js';

function timeWriters({ timeZone }) {
  const parts = { weekday: 'short', month: 'short', day: 'numeric', timeZone };
  const clock = (time) => clockWords(time, timeZone);
  return {
    clock,
    when: (time) => `${new Date(time).toLocaleString('en-US', parts)}, ${clock(time)}`,
  };
}

/** An alert's `title` and `describe()` for a change to an event, or null if nobody needs telling. */
export function eventChangeWords(carpool, before, after) {
  const { clock, when } = timeWriters(carpool);
  const [wasOff, isOff] = [before, after].map((event) => event.cancelledAt !== null);
  const differs = (field) => before[field] !== after[field];
  const pointMoved = before.lat !== null && (differs('lat') || differs('lng'));
  const candidates = isOff
    ? [!wasOff && ['is cancelled', () => 'is cancelled']]
    : [
        wasOff && ['is back on', () => 'is back on'],
        differs('start') && ['has a new time', () => `has moved to ${when(after.start)}`],
        differs('end') && [
          'has a new time',
          () =>
            `now ends at ${clock(after.end)}${differs('start') ? '' : `, not ${clock(before.end)}`}`,
        ],
        differs('arriveBy') && [
          'has a new time',
          () =>
            `riders are now due at ${clock(dueAt(after))}${differs('start') ? '' : `, not ${clock(dueAt(before))}`}`,
        ],
        differs('location') && [
          'has a new place',
          () => `is now at ${after.location || 'the usual place'}`,
        ],
        !differs('location') && pointMoved && ['has a new place', () => 'has moved on the map'],
        differs('title') && ['has a new name', () => `is now called ${after.title}`],
      ];
  const told = candidates.filter(Boolean);
  if (told.length === 0) return null;
  return {
    title: `${before.title} ${told[0][0]}`,
    describe: () => {
      const parts = new Intl.ListFormat('en-US').format(told.map(([, write]) => write()));
      return `${before.title} on ${when(before.start)} ${parts}.`;
    },
  };
}

/** The same for a change to one leg. */
export function legChangeWords(carpool, before, after, eventTitle) {
  const { clock, when } = timeWriters(carpool);
  const ride = (leg) =>
    `the ${rideName(leg)} on ${when(leg.windowStart)} to ${clock(leg.windowEnd)}`;
  const subject = `${eventTitle ? `for ${eventTitle}, ` : ''}${ride(before)}`;
  if (after.state === 'cancelled')
    return { title: 'A ride was cancelled', describe: () => `${subject} is cancelled.` };
  return {
    title: 'A ride has changed, and needs a driver',
    describe: () => `${subject} is now ${ride(after)}.`,
  };
}
