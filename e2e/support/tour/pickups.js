import { HOUR } from '@family/common/time';
import { createGuardian, invite } from '../../../backend/test/support/index.js';
import { acknowledgeAlerts } from '../alerts.js';
import { stop, tap } from './stop.js';

/** A driver, in a family of their own, whose rider was last seen eight hours ago. */
async function driverWithNoTarget(backend, { lat, lng }) {
  const driver = await createGuardian(backend);
  const rider = await invite(backend, driver, 'teen', 'Theo');
  await rider.checkIn([{ lat, lng, recordedAt: backend.clock.now() - 8 * HOUR }]);
  await driver.post('/pickups', { riderMemberId: rider.id });
  await acknowledgeAlerts(driver);
  return driver;
}

export default async function pickupsStops({ backend, home, lee, mia }) {
  const waiting = await driverWithNoTarget(backend, home);
  return {
    'on-my-way': stop(lee, 'on-my-way', 'min away'),
    'on-my-way-waiting': stop(waiting, 'on-my-way', 'too old to trust'),
    'meeting-place': stop(lee, 'on-my-way', 'Where will you meet?', tap(/Sam.*Choose a place/s)),
    'child-map': stop(mia, '', 'Lee is on the way'),
  };
}
