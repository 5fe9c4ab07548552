import { setTimeout as sleep } from 'node:timers/promises';
import { destination } from '@family/common/geo';
import { SECOND } from '@family/common/time';

const STEP_MS = 3 * SECOND;

/** An endless round of the stops: `steps` fixes on the way to each, and `rest` fixes there. */
export function* roundOf(stops, { steps, rest }) {
  for (let index = 0; ; index++) {
    const [from, to] = [stops[index % stops.length], stops[(index + 1) % stops.length]];
    for (let step = 0; step < rest; step++) yield destination(from, 30, 90 * step);
    for (let step = 1; step < steps; step++) {
      const along = (key) => from[key] + ((to[key] - from[key]) * step) / steps;
      yield { lat: along('lat'), lng: along('lng') };
    }
  }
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
