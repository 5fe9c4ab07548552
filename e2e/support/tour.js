import { destination } from '@family/common/geo';
import { DAY, MINUTE, toIso } from '@family/common/time';
import { addPendingChild, createGuardian, signUp } from '../../backend/test/support/index.js';
import { createDemoFamily } from '../../demo/family.js';
import { acknowledgeAlerts } from './alerts.js';
import accountsStops from './tour/accounts.js';
import alertsStops from './tour/alerts.js';
import carpoolsStops from './tour/carpools.js';
import childrenStops from './tour/children.js';
import consentStops from './tour/consent.js';
import drivingStops from './tour/driving.js';
import familyStops from './tour/family.js';
import mapStops from './tour/map.js';
import pickupsStops from './tour/pickups.js';
import placesStops from './tour/places.js';
import schedulesStops from './tour/schedules.js';
import visibilityStops from './tour/visibility.js';

const SUBJECTS = [
  accountsStops,
  childrenStops,
  familyStops,
  mapStops,
  drivingStops,
  consentStops,
  alertsStops,
  placesStops,
  carpoolsStops,
  schedulesStops,
  pickupsStops,
  visibilityStops,
];

/**
 * Every screen, with something on it, as `{ name: { as, path, shows, open? } }`. A stop with
 * `open(page)` is a dialog, a sheet or a later step of the screen at that path.
 */
export async function createTour(backend) {
  const { dana, lee, sam, mia, omar, places, carpool } = await createDemoFamily(backend);
  const { home, school } = places;
  const now = backend.clock.now();
  const visit = (place, minutesAgo) =>
    [0, 15000].map((ms) => ({
      lat: place.lat,
      lng: place.lng,
      recordedAt: now - minutesAgo * MINUTE + ms,
    }));
  await mia.checkIn(
    [...visit(home, 300), ...visit(school, 280), ...visit(school, 4)].map((fix) => ({
      ...fix,
      batteryPct: 18,
    })),
  );
  await sam.checkIn([...visit(school, 40), { ...destination(home, 750, 20), batteryPct: 48 }]);
  await lee.checkIn([{ ...destination(home, 1000, 140), batteryPct: 64 }]);
  await dana.checkIn(visit(home, 1));
  await omar.checkIn([destination(home, 4000, 270)]);
  await sam.put(`/visibility/${lee.id}`, { live: false, places: true });
  await lee.post('/pickups', { riderMemberId: mia.id });

  const [newcomer, alone, parent] = [
    await signUp(backend, 'Kit'),
    await createGuardian(backend),
    await createGuardian(backend),
  ];
  const pending = await addPendingChild(parent, 'Zoe');
  const { code } = (await dana.post('/invites', { role: 'guardian' })).invite;
  await backend.settled();
  // Otherwise each would first open under a toast, and with no position of its own.
  for (const person of [dana, lee, sam, mia, omar]) {
    await acknowledgeAlerts(person);
    person.timezoneId = carpool.timeZone;
    person.at = (await person.sees(person)).location;
  }
  keepReporting(backend, [lee, omar]);
  const today = new URLSearchParams({ from: toIso(now - DAY), until: toIso(now + MINUTE) });
  const scene = {
    backend,
    omar,
    home,
    dana,
    lee,
    sam,
    mia,
    newcomer,
    alone,
    parent,
    pending,
    code,
    school,
    carpool,
    today,
  };
  const tour = {};
  for (const stopsOf of SUBJECTS) Object.assign(tour, await stopsOf(scene));
  return tour;
}

/** An ETA needs a driver's fix under 2 minutes old, and a tour can take longer than that. */
function keepReporting(backend, drivers) {
  const report = (driver) => driver.checkIn([{ ...driver.at, recordedAt: backend.clock.now() }]);
  const timer = setInterval(() => Promise.allSettled(drivers.map(report)), MINUTE);
  backend.sockets.push({ close: () => clearInterval(timer) });
}

/** Opens each stop in turn and calls `look(page, name)`. `openPhone(options)` gives a phone. */
export async function walkTour(tour, openPhone, look) {
  const phones = new Map();
  for (const [name, { as, path, shows, open }] of Object.entries(tour)) {
    const zone = as?.timezoneId && { timezoneId: as.timezoneId };
    if (!phones.has(as)) phones.set(as, await openPhone({ as, at: as?.at, ...zone }));
    const { page } = phones.get(as);
    await page.goto(new URL(`/app/${path}`, page.url()).href);
    await open?.(page);
    await page.getByText(shows).filter({ visible: true }).first().waitFor();
    await look(page, name);
  }
}
