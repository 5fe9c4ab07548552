import { MINUTE } from '@family/common/time';
import { follow, journeyThrough } from './phones.js';

const STEP_M = 120;
const FIXES_AT_A_STOP = 4;
const LONGEST_WAIT_MS = 15 * MINUTE;

/**
 * Plays the driver of a ride there: each stop in the server's order, its marks, the drop-off and
 * Done. `car` is `{ at, riderIds }`, and is kept current. Whoever tries the demo may change the leg
 * meanwhile, so the stops are read again after each one, and a refusal just ends the drive.
 */
export async function driveLeg(driver, leg, car, { wayBetween, hasAudience, signal }) {
  const path = `/legs/${leg.id}`;
  const mark = (memberId, state) =>
    driver.request('PUT', `${path}/riders/${memberId}/state`, { state });

  async function moveThrough(fixes) {
    for (const { lat, lng } of fixes) {
      car.at = { lat, lng };
      await follow(driver, [car.at], 77, signal);
    }
  }

  // The car waits for someone to open the app, so that they see the ride from its start.
  const giveUpAt = Date.now() + LONGEST_WAIT_MS;
  do await moveThrough([car.at]);
  while (!hasAudience() && Date.now() < giveUpAt);

  const isWaiting = ({ state }) => state === 'waiting';
  for (;;) {
    const { stops, destination } = (await driver.request('GET', `${path}/stops`)).body;
    if (!destination) return;
    const stop = stops.find(({ riders }) => riders.some(isWaiting));
    await moveThrough(journeyThrough(wayBetween(car.at, stop ?? destination), STEP_M));
    await moveThrough(Array(FIXES_AT_A_STOP).fill(car.at));
    if (!stop) break;
    for (const { memberId } of stop.riders.filter(isWaiting)) {
      await mark(memberId, 'aboard');
      car.riderIds.push(memberId);
    }
  }
  for (const memberId of car.riderIds) await mark(memberId, 'dropped');
  await driver.request('POST', `${path}/done`);
}
