import { setTimeout as sleep } from 'node:timers/promises';
import { destination, distanceM } from '@family/common/geo';
import { SECOND } from '@family/common/time';

const STEP_MS = 3 * SECOND;

/** The fixes of a journey through these corners, about `stepM` apart, its end included. */
export function* journeyThrough(corners, stepM) {
  for (const [index, to] of corners.slice(1).entries()) {
    const from = corners[index];
    const steps = Math.ceil(distanceM(from, to) / stepM);
    for (let step = 1; step <= steps; step++) {
      const along = (key) => from[key] + ((to[key] - from[key]) * step) / steps;
      yield { lat: along('lat'), lng: along('lng') };
    }
  }
}

/** An endless round of the spots: `rest` fixes at each, and then the `wayBetween` it and the next. */
export function* roundOf(spots, { wayBetween, stepM, rest }) {
  for (let index = 0; ; index++) {
    const [from, to] = [spots[index % spots.length], spots[(index + 1) % spots.length]];
    for (let step = 0; step < rest; step++) yield destination(from, 5, 90 * step);
    yield* journeyThrough(wayBetween(from, to), stepM);
  }
}

/** Endless fixes at wherever `where()` says. */
export function* stayingAt(where) {
  for (;;) yield { lat: where().lat, lng: where().lng };
}

/** Sends each fix of a route through the API, as a phone would, until `signal` aborts. */
export async function follow(phone, route, batteryPct, signal) {
  for (const fix of route) {
    await phone.checkIn([{ ...fix, batteryPct }], { permission: 'always' });
    await sleep(STEP_MS, undefined, { signal });
  }
}

/** Replays a trace `speed` times as fast as it was recorded, its backward time steps included. */
export async function replay(phone, trace, speed, signal) {
  const startedAt = Date.now();
  for (const { offsetSec, ...fix } of trace) {
    const recordedAt = startedAt + Math.round(((offsetSec - trace[0].offsetSec) * SECOND) / speed);
    await sleep(Math.max(0, recordedAt - Date.now()), undefined, { signal });
    await phone.checkIn([{ ...fix, recordedAt }], { permission: 'always' });
  }
}
