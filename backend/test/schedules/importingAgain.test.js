import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { alertsOf, claim, SATURDAY, seasons } from '../events/season.js';
import { addEvent, createCarpool } from '../support/carpools.js';
import { calendar, fixture, game } from './reading.js';

const season = await seasons();

/** Each row is "day,hour,title,location,id", in March 2027. */
function table(...rows) {
  const lines = rows.map((row) =>
    row.replace(/^(\d+),(\d+)/, '$1,$2:00').replace(/^/, '60,2027-03-'),
  );
  return ['duration,date,start,title,location,id', ...lines].join('\n');
}

const summary = ({ events, changes }) => [
  ...events.map(({ title }) => `new ${title}`),
  ...changes.map(({ kind, before, doubt }) => `${kind} ${before.title}${doubt ? '?' : ''}`),
];

async function imported(text) {
  const scene = await season();
  const legs = await scene.confirm(await scene.preview(text));
  const differences = async (file) => summary(await scene.preview(file));
  return { ...scene, legs, differences, events: (await scene.dana.get(scene.path)).events };
}

test('a calendar that moves, cancels and relocates games changes them, with one alert each', async () => {
  const first = calendar(
    game(1, 'Owls', '06T10'),
    game(2, 'Pikes', '13T10'),
    game(3, 'Hares', '20T10'),
  );
  const { dana, omar, lee, path, legs, preview, confirm, differences } = await imported(first);
  await claim(omar, legs);
  const second = calendar(
    game(1, 'Owls', '07T12'),
    game(2, 'Pikes', '13T10', 'STATUS:CANCELLED'),
    game(3, 'Hares', '20T10', 'LOCATION:Sedge Turf', 'GEO:47.3;9.4'),
    game(4, 'Terns', '27T10'),
  );
  const shown = await preview(second);
  assert.deepEqual(summary(shown), ['new Terns', 'moved Owls', 'cancelled Pikes', 'edited Hares']);
  const replies = await Promise.all([confirm(shown), confirm(shown)]);
  assert.equal(replies.flat().length, 2);

  const after = await dana.get(path);
  assert.equal(
    after.legs.map(({ state }) => state).join(),
    'open,open,cancelled,cancelled,claimed,claimed,open,open',
  );
  assert.deepEqual(after.events[2].destination, { name: 'Sedge Turf', lat: 47.3, lng: 9.4 });
  const told = await Promise.all([dana, omar, lee].map((person) => alertsOf(person)));
  assert.deepEqual(
    told.map(({ length }) => length),
    [0, 1, 1],
  );
  assert.match(
    told[1][0].body,
    /Mar 6, 10:00 AM has moved to Sun, Mar 7, 12:00 PM.*Pikes.*cancelled.*Sedge Turf\. Can you/,
  );
  assert.deepEqual(await differences(second), []);

  await confirm(await preview(first));
  assert.ok((await dana.get(path)).events.every(({ cancelled, point }) => !cancelled && !point));
});

const WEEKLY = 'RRULE:FREQ=WEEKLY;COUNT=2';
const CASES = {
  'a moved date of a series': [
    calendar(game(1, 'P', '02T17', WEEKLY)),
    calendar(game(1, 'P', '02T17', WEEKLY), game(1, 'P', '11T17', 'RECURRENCE-ID:20270309T170000')),
    ['moved P'],
  ],
  'a series with a new time': [
    calendar(game(1, 'P', '02T17', WEEKLY)),
    calendar(game(1, 'P', '02T18', WEEKLY)),
    ['moved P', 'moved P'],
  ],
  'a cancelled series': [
    calendar(game(1, 'P', '02T17', WEEKLY)),
    calendar(game(1, 'P', '02T17', WEEKLY, 'STATUS:CANCELLED')),
    ['cancelled P', 'cancelled P'],
  ],
  'keys that are new in each export': [
    calendar(game(1, 'A', '02T17'), game(2, 'B', '03T17')),
    calendar(game(3, 'A', '02T17'), game(4, 'B', '03T18')),
    ['moved B'],
  ],
  'one key on every event': [
    calendar(game(1, 'A', '02T17'), game(1, 'B', '03T17')),
    calendar(game(1, 'B', '03T17'), game(1, 'C', '04T17')),
    ['new C'],
  ],
  'another team’s calendar': [
    calendar(game(1, 'P', '02T17')),
    calendar(game(2, 'P', '02T19')),
    ['new P', 'missing P?'],
  ],
  'a new key, on the day of an event from another calendar': [
    calendar(game(1, 'P', '02T17'), game(2, 'P', '09T17')),
    calendar(game(1, 'P', '02T17'), game(3, 'P', '09T19')),
    ['new P', 'missing P?'],
  ],
  'an id that another file also uses': [table('02,17,A,,1'), table('09,17,B,,1'), ['moved A?']],
  'ids that shift when a row is added': [
    table('09,17,B,,1'),
    table('02,17,A,,1', '09,17,B,,2'),
    ['new A'],
  ],
  'a double-header that slips': [
    table('06,10,G', '06,12,G'),
    table('06,11,G', '06,13,G'),
    ['moved G', 'moved G'],
  ],
  'a unique title on a new day': [
    table('02,17,A', '06,10,B'),
    table('02,17,A', '09,10,B'),
    ['moved B'],
  ],
  'a unique title that is cancelled on a new day': [
    table('02,17,A', '06,10,Cup'),
    table('02,17,A', '09,10,Cup (cancelled)'),
    ['cancelled Cup'],
  ],
  'a unique title outside the file’s dates': [table('02,17,A'), table('09,17,A'), ['new A']],
  'a common title on a new day': [
    table('02,17,P', '09,17,P'),
    table('02,17,P', '10,17,P'),
    ['new P', 'missing P?'],
  ],
  'labels of cancellation': [
    table('02,17,Practice', '06,10,vs Owls', '07,10,Cup'),
    table('02,,No practice', '06,10,CANCELLED: vs Owls', '07,10,Cup (postponed)'),
    ['cancelled Practice', 'cancelled vs Owls', 'cancelled Cup'],
  ],
  'a row that can no longer be read': [table('02,17,A'), table('02,TBD,A'), []],
  'two untitled games at one time': [
    fixture('more/untitled-same-time.csv'),
    fixture('more/untitled-same-time.csv'),
    [],
  ],
};

test('rows find their events by key, then by title with start, with day, or alone', async () => {
  const { dana } = await season();
  for (const [name, [first, second, expected]] of Object.entries(CASES)) {
    const path = `/carpools/${(await createCarpool([dana])).id}/imports`;
    const preview = (file) => dana.post(`${path}/preview`, Buffer.from(file));
    await dana.post(path, await preview(first));
    assert.deepEqual(summary(await preview(second)), expected, name);
  }
});

test('what the organizer did by hand is not undone unless they tick it', async () => {
  const file = table('02,17,A', '09,17,B');
  const { dana, carpool, path, events, preview, confirm, differences } = await imported(file);
  await addEvent(dana, carpool, SATURDAY);
  await dana.put(`/events/${events[0].id}`, { ...events[0], title: 'Final', location: 'Gym' });
  await dana.post(`/events/${events[1].id}/cancel`);
  assert.deepEqual(await differences(file), ['edited Final?']);

  await confirm(await preview(table('02,18,A', '10,17,B')));
  const now = (await dana.get(path)).events;
  assert.deepEqual(
    now.map(({ title, location, start, cancelled }) => [
      title,
      location,
      start.slice(8, 13),
      cancelled,
    ]),
    [
      ['Final', 'Gym', '03T00', false],
      ['Game', '', '06T16', false],
      ['B', '', '10T23', false],
    ],
  );
});

test('an event that was added by hand is offered its new time, and not a twin', async () => {
  const { dana, carpool, preview } = await season();
  await addEvent(dana, carpool, SATURDAY);
  assert.deepEqual(summary(await preview(table('06,11,Game,,1'))), ['moved Game?']);
});

test('a confirmation is refused whole when an event has changed since, or is another carpool’s', async () => {
  const { dana, path, events, preview } = await imported(table('02,17,A', '09,17,B'));
  const shown = await preview(table('02,18,A', '09,18,B', '10,18,C'));
  await dana.put(`/events/${events[1].id}`, { ...events[1], location: 'Gym' });
  const before = await dana.get(path);
  assert.deepEqual(await dana.refusal('POST', `${path}/imports`, shown), [409, 'PREVIEW_STALE']);
  const other = await createCarpool([dana]);
  assert.deepEqual(await dana.refusal('POST', `/carpools/${other.id}/imports`, shown), [
    404,
    'NOT_FOUND',
  ]);
  assert.deepEqual(await dana.get(path), before);
});

test('a row that was matched wrongly can be added as another event, and then matches that', async () => {
  const [first, second] = [table('02,17,P,,1'), table('04,17,P,,1')];
  const { preview, confirm, differences } = await imported(first);
  const [{ after }] = (await preview(second)).changes;
  assert.equal(
    (await confirm({ source: 'csv', events: [{ ...after, isAnother: true }] })).length,
    2,
  );
  assert.deepEqual([await differences(first), await differences(second)], [[], []]);
});

test('after any run of files, confirming everything leaves just the last file’s events on', async () => {
  const { dana } = await season();
  const row = fc.record({
    day: fc.integer({ min: 11, max: 13 }),
    hour: fc.integer({ min: 10, max: 12 }),
    title: fc.constantFrom('A', 'B', 'C', 'A (cancelled)'),
    location: fc.constantFrom('', 'Gym'),
    id: fc.constantFrom('', '', 1, 2, 3),
  });
  const file = fc
    .array(row, { maxLength: 7 })
    .map((rows) =>
      table(
        '01,10,First',
        '31,10,Last',
        ...rows.map((r) => [r.day, r.hour, r.title, r.location, r.id].join()),
      ),
    );
  const empty = await createCarpool([dana]);
  const preview = ({ id }, text) => dana.post(`/carpools/${id}/imports/preview`, Buffer.from(text));
  const described = (events) => events.map((e) => `${e.start} ${e.title} ${e.location}`).sort();
  const holds = fc.asyncProperty(fc.tuple(file, file, file), async (files) => {
    const carpool = await createCarpool([dana]);
    for (const text of files)
      await dana.post(`/carpools/${carpool.id}/imports`, await preview(carpool, text));
    const { events, legs } = await dana.get(`/carpools/${carpool.id}`);
    const again = await preview(carpool, files[2]);
    await dana.delete(`/carpools/${carpool.id}/families/${dana.familyId}`);
    assert.deepEqual(
      described(events.filter(({ cancelled }) => !cancelled)),
      described((await preview(empty, files[2])).events),
    );
    assert.deepEqual([legs.length, summary(again)], [events.length * 2, []]);
  });
  await fc.assert(holds, { seed: 2027, numRuns: Number(process.env.RUNS ?? 25) });
});
