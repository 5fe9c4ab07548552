import { formatInZone } from '../base/timeZones.js';

// How alerts speak of legs. Times are in the carpool's zone.

const CLOCK = { hour: 'numeric', minute: '2-digit' };
const DAY_AND_CLOCK = { weekday: 'short', month: 'short', day: 'numeric', ...CLOCK };
const RIDES_NAMED = 3;

export const clockWords = (time, timeZone) => formatInZone(time, timeZone, CLOCK);

export const dayAndClockWords = (time, timeZone) => formatInZone(time, timeZone, DAY_AND_CLOCK);

export const rideName = ({ direction }) => (direction === 'to' ? 'ride there' : 'ride home');

/** "the ride there, Tue, Mar 2, 5:00 PM" */
function rideWords(leg, timeZone) {
  return `the ${rideName(leg)}, ${dayAndClockWords(leg.windowStart, timeZone)}`;
}

/** "a ride" or "14 rides" */
export const countRides = (legs) => (legs.length === 1 ? 'a ride' : `${legs.length} rides`);

/** The `body` and `data` of one alert about a carpool's legs, which come soonest first. */
export function aboutRides(type, carpool, legs) {
  const named = legs.slice(0, RIDES_NAMED).map((leg) => rideWords(leg, carpool.timeZone));
  if (legs.length > RIDES_NAMED) named.push(`and ${legs.length - RIDES_NAMED} more`);
  return {
    body: `${carpool.name}: ${named.join('; ')}.`,
    data: { type, carpoolId: carpool.id, legId: legs[0].id },
  };
}

export function needsDriverTitle(legs) {
  return legs.length === 1 ? 'A ride needs a driver' : `${legs.length} rides need a driver`;
}
