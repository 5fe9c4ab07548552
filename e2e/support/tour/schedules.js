import { DAY, MINUTE } from '@family/common/time';
import { saveScheduleLink } from '../../../backend/src/models/scheduleLinks.js';
import { createCarpool, createGuardian } from '../../../backend/test/support/index.js';
import { chooseSchedule, NEXT_YEAR, tenRowSchedule } from '../schedules.js';
import { stop } from './stop.js';

const table = (...rows) =>
  ['date,start,end,title,location', ...rows.map((row) => `${NEXT_YEAR}-03-${row}`)].join('\n');
const FIRST_FILE = table(
  '06,10:00,11:00,vs Owls,Sedge Turf',
  '13,10:00,11:00,vs Pikes,',
  '20,10:00,11:00,vs Hares,',
  '27,10:00,11:00,vs Terns,Sedge Turf',
);
const CHANGED_FILE = table(
  '06,12:00,13:00,vs Owls,Sedge Turf',
  '13,10:00,11:00,CANCELLED: vs Pikes,',
  '27,10:00,11:00,vs Terns,Mossgate Diamond',
  '28,10:00,11:00,Final,',
);

/** An imported season of its own. Its link is stored as if it had been read, and is never due. */
async function importedSeason(backend, { lat, lng }) {
  const coach = await createGuardian(backend, 'Robin');
  const { place } = await coach.post('/places', { name: 'Home ground', lat, lng });
  const { id } = await createCarpool([coach], { destinationPlaceId: place.id });
  const path = `carpools/${id}`;
  const preview = await coach.post(`/${path}/imports/preview`, Buffer.from(FIRST_FILE));
  const { legs } = await coach.post(`/${path}/imports`, preview);
  await coach.put(`/places/${place.id}`, { name: 'New ground', lat: lat + 0.01, lng });
  await saveScheduleLink(backend.db, {
    carpoolId: id,
    familyId: coach.familyId,
    url: 'https://calendar.example/otters.ics',
    answers: '{}',
    knownDifferences: '[]',
    lastReadAt: backend.clock.now() - 20 * MINUTE,
    nextReadAt: backend.clock.now() + 1000 * DAY,
  });
  return { coach, id, path, eventId: legs[0].eventId };
}

export default async function schedulesStops({ backend, dana, carpool, school }) {
  const { coach, id, path, eventId } = await importedSeason(backend, school);
  const importing = (shows, text) =>
    stop(coach, `${path}/import`, shows, (page) => chooseSchedule(page, 'otters.csv', text));
  return {
    'carpool-form': stop(dana, `carpool/${carpool.id}`, 'Demo neighbours'),
    'carpool-copy': stop(coach, `carpool/${id}`, 'Your place has changed'),
    leg: stop(dana, `carpools/${carpool.id}/leg`, 'Starts'),
    'event-new': stop(coach, `${path}/event`, 'Repeat every week on'),
    'event-repeat': stop(coach, `${path}/event`, 'Until', async (page) => {
      await page.getByRole('checkbox', { name: 'Tuesday' }).click();
      await page.getByRole('button', { name: 'Add a single ride' }).scrollIntoViewIfNeeded();
    }),
    'event-edit': stop(coach, `${path}/event/${eventId}`, 'Reason for the change'),
    'event-location': stop(coach, `${path}/locations`, 'Where is “Sedge Turf”?'),
    import: stop(dana, `carpools/${carpool.id}/import`, 'Choose a file'),
    'import-followed': stop(coach, `${path}/import`, 'calendar.example'),
    'import-preview': stop(dana, `carpools/${carpool.id}/import`, '1 row failed', (page) =>
      chooseSchedule(page, 'otters.csv', tenRowSchedule()),
    ),
    'import-changes': importing('Moved: vs Owls', CHANGED_FILE),
    'import-year': importing('In which year', 'date,start,end\n5/15,10:00,11:00'),
  };
}
