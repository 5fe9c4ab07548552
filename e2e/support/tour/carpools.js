import { DAY, HOUR, toIso } from '@family/common/time';
import { addEvent, createCarpool, createGuardian } from '../../../backend/test/support/index.js';
import { acknowledgeAlerts } from '../alerts.js';
import { stop, tap } from './stop.js';

/** A carpool of its own, in which one game was rained out and the next has moved. */
async function changedSeason(backend) {
  const [organizer, driver] = [
    await createGuardian(backend),
    await createGuardian(backend, 'Omar'),
  ];
  const carpool = await createCarpool([organizer, driver]);
  const start = Math.ceil(backend.clock.now() / HOUR) * HOUR + DAY;
  const rainedOut = await addEvent(organizer, carpool, start);
  await organizer.post(`/events/${rainedOut.event.id}/cancel`, { reason: 'Rained out' });
  const { event, there } = await addEvent(organizer, carpool, start + DAY);
  await driver.post(`/legs/${there.id}/claim`);
  const later = start + DAY + HOUR;
  await organizer.put(`/events/${event.id}`, {
    title: 'Away game',
    start: toIso(later),
    end: toIso(later + HOUR),
  });
  await acknowledgeAlerts(driver);
  return { organizer, driver, path: `carpools/${carpool.id}` };
}

export default async function carpoolsStops({ backend, dana, carpool }) {
  const path = `carpools/${carpool.id}`;
  const changed = await changedSeason(backend);
  return {
    carpool: stop(dana, path, 'To your stop:'),
    'carpool-open-legs': stop(dana, `${path}?show=needsDriver`, 'Ride there ·'),
    'carpool-changed': stop(changed.driver, changed.path, 'Can you still drive?'),
    'leg-claim': stop(dana, `${path}?show=needsDriver`, 'Drive these 2 rides?', async (page) => {
      for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
      await tap('Claim 2 selected rides')(page);
    }),
    'leg-sheet': stop(dana, path, 'Your riders on this ride', tap(/^Ride (there|home) ·/)),
    'event-sheet': stop(dana, path, 'Your riders for this event', tap(/Swim practice/)),
    'event-cancel': stop(changed.organizer, changed.path, 'Cancel this event?', async (page) => {
      await tap(/Away game/)(page);
      await tap('Cancel event')(page);
    }),
  };
}
