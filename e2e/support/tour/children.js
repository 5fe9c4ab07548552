import { tz } from '@date-fns/tz';
import { destination } from '@family/common/geo';
import { DAY, HOUR, MINUTE, toIso } from '@family/common/time';
import { startOfDay } from 'date-fns/startOfDay';
import { addLinkedChild, createGuardian } from '../../../backend/test/support/index.js';
import { stop, tap } from './stop.js';

/** A family of its own, whose child walked to school yesterday and went on to a spot with no name. */
async function createSchoolDay(backend, { home, school }) {
  const guardian = await createGuardian(backend);
  const child = await addLinkedChild(backend, guardian, 'Noah');
  for (const { name, lat, lng } of [home, school])
    await guardian.post('/places', { name, lat, lng, alerts: [] });
  const yesterday = startOfDay(backend.clock.now() - DAY, { in: tz('America/Chicago') }).getTime();
  const start = yesterday + 7.5 * HOUR;
  const along = (from, to, firstMinute, minutes) =>
    Array.from({ length: minutes }, (_, minute) => ({
      lat: from.lat + ((to.lat - from.lat) * minute) / minutes,
      lng: from.lng + ((to.lng - from.lng) * minute) / minutes,
      recordedAt: start + (firstMinute + minute) * MINUTE,
    }));
  const friend = destination(school, 900, 40);
  await child.checkIn([
    ...along(home, home, 0, 30),
    ...along(home, school, 30, 20),
    ...along(school, school, 50, 8),
    ...along(friend, friend, 500, 70),
  ]);
  const { alerts } = await guardian.get('/alerts');
  if (alerts.length > 0) await guardian.post('/alerts/ack', { ids: alerts.map(({ id }) => id) });
  const dayFrom = (from) =>
    `members/${child.id}/day?${new URLSearchParams({ from: toIso(from), until: toIso(from + DAY) })}`;
  return { guardian, day: dayFrom(yesterday), emptyDay: dayFrom(yesterday - DAY) };
}

export default async function childrenStops({ backend, dana, mia, today, home, school }) {
  const { guardian, day, emptyDay } = await createSchoolDay(backend, { home, school });
  return {
    'link-device': { ...stop(undefined, 'link', 'link'), showsOnPhone: 'Or paste the link' },
    'add-child': stop(dana, 'add-child', 'Birth year'),
    'device-setup': stop(dana, `members/${mia.id}/device`, 'Mia'),
    'child-data': {
      ...stop(dana, `members/${mia.id}/data`, 'Export'),
      showsOnPhone: 'Consent records',
    },
    'child-day': stop(guardian, day, 'From Home to School'),
    'child-day-empty': stop(guardian, emptyDay, 'Nothing recorded'),
    'child-points': stop(dana, `members/${mia.id}/points?${today}`, 'Arrived at School'),
    'child-edit': stop(dana, `members/${mia.id}/edit`, 'Birth year'),
    'child-delete': stop(dana, `members/${mia.id}/data`, 'Type', tap(/Delete Mia/)),
  };
}
