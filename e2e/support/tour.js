import { destination } from '@family/common/geo';
import { DAY, MINUTE, toIso } from '@family/common/time';
import { addPendingChild, createGuardian, signUp } from '../../backend/test/support/index.js';
import { createDemoFamily } from '../../demo/family.js';
import { chooseSchedule, tenRowSchedule } from './schedules.js';

const tap = (name) => (page) => page.getByRole('button', { name }).first().click();

/**
 * Every screen, with something on it, as `{ name: { as, path, shows, open? } }`. A stop with
 * `open(page)` is a dialog, a sheet or a later step of the screen at that path.
 */
export async function createTour(backend) {
  const { dana, lee, sam, mia, omar, places, carpool } = await createDemoFamily(backend, {
    timeZone: 'America/Chicago',
  });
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
  await omar.checkIn([destination(home, 700, 0)]);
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
  for (const person of [dana, lee, sam, mia]) {
    await person.post('/alerts/ack', {
      ids: (await person.get('/alerts')).alerts.map(({ id }) => id),
    });
    person.at = (await person.sees(person)).location;
  }
  const stop = (as, path, shows, open) => ({ as, path, shows, open });
  const today = new URLSearchParams({ from: toIso(now - DAY), until: toIso(now + MINUTE) });
  return {
    welcome: stop(undefined, '', 'Get started'),
    'sign-in': stop(undefined, 'sign-in', 'Password'),
    'link-device': stop(undefined, 'link', 'link'),
    'create-family': stop(newcomer, '', 'Family name'),
    invite: stop(newcomer, `join/${code}`, 'Join family'),
    'map-empty': stop(alone, '', 'Add someone to your family'),
    'carpools-empty': stop(alone, 'carpools', 'Create or join a carpool'),
    consent: stop(parent, `consent/${pending.id}`, '$1'),
    map: stop(dana, '', 'Sam'),
    member: stop(dana, `members/${mia.id}`, 'Arrived at School'),
    'add-member': stop(dana, 'add-member', 'Birth year'),
    'invite-link': stop(dana, 'add-member', 'Copy', async (page) => {
      await page.getByRole('radio', { name: 'Guardian' }).click();
      await tap('Create invite link')(page);
    }),
    'add-child': stop(dana, 'add-child', 'Birth year'),
    'device-setup': stop(dana, `members/${mia.id}/device`, 'Mia'),
    'child-data': stop(dana, `members/${mia.id}/data`, 'Export'),
    'child-day': stop(dana, `members/${mia.id}/day?${today}`, 'Arrived at School'),
    'child-edit': stop(dana, `members/${mia.id}/edit`, 'Birth year'),
    'child-consent': stop(dana, `consent/${mia.id}`, 'Verified'),
    'child-delete': stop(dana, `members/${mia.id}/data`, 'Type', tap(/Delete Mia/)),
    alerts: stop(dana, 'alerts', 'Mia arrived at School'),
    places: stop(dana, 'places', 'School'),
    place: stop(dana, `place/${school.id}`, 'Mia arrives'),
    carpools: stop(dana, 'carpools', 'Swim team'),
    carpool: stop(dana, `carpools/${carpool.id}`, 'To Pool:'),
    'carpool-join': stop(dana, 'carpools', 'Invite link', tap('Join with an invite link')),
    'leg-claim': stop(dana, `carpools/${carpool.id}`, 'Drive this leg?', tap(/^Claim/)),
    'leg-sheet': stop(
      dana,
      `carpools/${carpool.id}`,
      'Your riders on this leg',
      tap(/^(There|Back) ·/),
    ),
    'carpool-form': stop(dana, `carpool/${carpool.id}`, 'Demo neighbours'),
    leg: stop(dana, `carpools/${carpool.id}/leg`, 'Starts'),
    import: stop(dana, `carpools/${carpool.id}/import`, 'Choose a file'),
    'import-preview': stop(dana, `carpools/${carpool.id}/import`, '1 row failed', (page) =>
      chooseSchedule(page, 'otters.csv', tenRowSchedule()),
    ),
    settings: stop(dana, 'settings', 'Appearance'),
    password: stop(dana, 'password', 'New password'),
    'delete-account': stop(dana, 'delete-account', 'Your password'),
    'on-my-way': stop(lee, 'on-my-way', 'min away'),
    'meeting-place': stop(lee, 'on-my-way', 'Where will you meet?', tap(/Sam.*Choose a place/s)),
    visibility: stop(sam, 'visibility', 'Cannot see me'),
    'child-map': stop(mia, '', 'Lee is on the way'),
  };
}

/** Opens each stop in turn and calls `look(page, name)`. `openPhone(options)` gives a phone. */
export async function walkTour(tour, openPhone, look) {
  const phones = new Map();
  for (const [name, { as, path, shows, open }] of Object.entries(tour)) {
    if (!phones.has(as)) phones.set(as, await openPhone({ as, at: as?.at }));
    const { page } = phones.get(as);
    await page.goto(new URL(`/app/${path}`, page.url()).href);
    await open?.(page);
    await page.getByText(shows).filter({ visible: true }).first().waitFor();
    await look(page, name);
  }
}
