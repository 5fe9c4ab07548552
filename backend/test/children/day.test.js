import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { destination, distanceM } from '@family/common/geo';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@family/common/time';
import fc from 'fast-check';
import { installTown, SPOTS } from '../../made-up-town/index.js';
import { readDay } from '../../src/services/children/dayEntries.js';
import { fieldFile, needsFieldData } from '../support/fieldData.js';
import { addLinkedChild, createGuardian, invite, startBackend } from '../support/index.js';

const backend = await startBackend({ jobs: false, prepare: installTown });
after(() => backend.close());

const { home, school, library } = SPOTS;
// A whole day back from the last midnight, so that a trace is sampled alike at any hour.
const START = backend.clock.now() - (backend.clock.now() % DAY) - DAY;
const DAY_QUERY = `from=${toIso(START)}&until=${toIso(START + DAY)}`;

const fix = ({ lat, lng }, minute, accuracyM = 10) => ({
  lat,
  lng,
  accuracyM,
  recordedAt: START + Math.round(minute * MINUTE),
});
const minuteOf = (time) => Math.round((new Date(time) - START) / MINUTE);
const outline = (entries) =>
  entries.map(({ kind, from, until }) => [kind, minuteOf(from), minuteOf(until)]);

/** A fix each minute, at an even pace along a straight line. */
function going(from, to, firstMinute, lastMinute) {
  return Array.from({ length: lastMinute - firstMinute + 1 }, (_, step) => {
    const along = (axis) =>
      from[axis] + ((to[axis] - from[axis]) * step) / (lastMinute - firstMinute);
    return fix({ lat: along('lat'), lng: along('lng') }, firstMinute + step);
  });
}

async function dayOf(points, places = {}) {
  const guardian = await createGuardian(backend);
  const child = await addLinkedChild(backend, guardian);
  for (const [name, { lat, lng }] of Object.entries(places))
    await guardian.post('/places', { name, lat, lng });
  for (let sent = 0; sent < points.length; sent += 500)
    await child.checkIn(points.slice(sent, sent + 500));
  return guardian.get(`/members/${child.id}/day?${DAY_QUERY}`);
}

function trace(name) {
  const lines = readFileSync(fieldFile(`traces/${name}.csv`), 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  return lines
    .map((line) => line.split(',').map(Number))
    .map(([sec, lat, lng, accuracyM]) => fix({ lat, lng }, sec / 60, accuracyM || null));
}

test('a day reads as stays and trips, with the names of places and streets', async () => {
  const { entries, paths } = await dayOf(
    [
      ...going(home, home, 0, 30),
      ...going(home, school, 30, 33),
      ...going(school, school, 33, 34),
      ...going(school, library, 400, 402),
      ...going(library, library, 402, 460),
    ],
    { Home: home, School: school },
  );
  assert.deepEqual(outline(entries), [
    ['stay', 0, 30],
    ['trip', 30, 33],
    ['stay', 33, 34],
    ['gap', 34, 400],
    ['stay', 400, 400],
    ['trip', 400, 402],
    ['stay', 402, 460],
  ]);
  assert.deepEqual([entries[1].start.placeName, entries[1].end.placeName], ['Home', 'School']);
  assert.ok(Math.abs(entries[1].distanceM - distanceM(home, school)) < 10);
  assert.equal(entries.at(-1).placeName, null);
  const { label } = await (
    await createGuardian(backend)
  ).get(`/address?at=${library.lat},${library.lng}`);
  assert.match(label, /^\d+ \w+/);
  assert.equal(entries.at(-1).near, label);
  assert.deepEqual(
    paths.map(({ known }) => known),
    [true, true],
  );
});

test('a silence is a gap, also between two fixes at one place, and its line is no route', async () => {
  const { entries, paths } = await dayOf(
    [fix(home, 0), fix(school, 200, 900), fix(home, 600), fix(school, 615)],
    { Home: home },
  );
  assert.deepEqual(outline(entries), [
    ['stay', 0, 0],
    ['gap', 0, 600],
    ['stay', 600, 600],
    ['gap', 600, 615],
    ['stay', 615, 615],
  ]);
  assert.deepEqual([entries[1].points, entries[3].points], [1, 0]);
  assert.deepEqual(
    paths.map(({ known }) => known),
    [false],
  );
});

test('a slow walk is a trip, and a short errand from a place is not hidden', async () => {
  const [corner, shop] = [destination(home, 900, 90), destination(home, 380, 0)];
  assert.deepEqual(outline(await readDay(going(home, corner, 0, 40), [])), [['trip', 0, 40]]);
  const errand = [
    ...going(home, home, 0, 29),
    ...going(home, shop, 30, 35),
    ...going(shop, home, 36, 41),
    ...going(home, home, 42, 60),
  ];
  const kinds = (await readDay(errand, [{ ...home, radiusM: 150 }])).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['stay', 'trip', 'stay']);
});

test('only a guardian reads a day, only a child’s, and only one day at a time', async () => {
  const guardian = await createGuardian(backend);
  const teen = await invite(backend, guardian, 'teen', 'Theo');
  const child = await addLinkedChild(backend, guardian);
  const ask = (who, { id }, query = DAY_QUERY) => who.refusal('GET', `/members/${id}/day?${query}`);
  for (const [who, whose] of [
    [guardian, teen],
    [guardian, guardian],
    [teen, child],
    [child, child],
  ]) {
    assert.deepEqual(await ask(who, whose), [403, 'FORBIDDEN']);
  }
  const week = `from=${toIso(START - 7 * DAY)}&until=${toIso(START)}`;
  assert.deepEqual(await ask(guardian, child, week), [400, 'INVALID_INPUT']);
  assert.deepEqual(await guardian.get(`/members/${child.id}/day?${DAY_QUERY}`), {
    points: 0,
    entries: [],
    paths: [],
  });
});

test('on any day the entries are in order, and none but a gap covers a long silence', async () => {
  const step = fc.record({
    sec: fc.constantFrom(1, 15, 60, 60, 240, 660, 1500),
    metres: fc.constantFrom(0, 0, 20, 90, 300, 2000),
    bearing: fc.nat(359),
    accuracyM: fc.constantFrom(null, 5, 40, 120, 900),
  });
  const holds = async (steps) => {
    let last = fix(home, 0);
    const points = steps.map(({ sec, metres, bearing, accuracyM }) => {
      last = {
        ...destination(last, metres, bearing),
        accuracyM,
        recordedAt: last.recordedAt + sec * SECOND,
      };
      return last;
    });
    let lastEnd = -Infinity;
    for (const { kind, from, until } of await readDay(points, [{ ...home, radiusM: 150 }])) {
      assert.ok(lastEnd <= from && from <= until);
      lastEnd = until;
      if (kind === 'gap') continue;
      const times = points
        .filter(({ accuracyM }) => accuracyM <= 150)
        .map(({ recordedAt }) => recordedAt)
        .filter((time) => time >= from && time <= until);
      assert.deepEqual([times[0], times.at(-1)], [from, until]);
      assert.ok(times.slice(1).every((time, index) => time - times[index] <= 20 * MINUTE));
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), holds), {
    seed: 1,
    numRuns: 1000,
  });
});

test(
  'a real phone indoors has long stays, and its rough hours are gaps',
  needsFieldData,
  async () => {
    const entries = outline((await dayOf(trace('phone-day'))).entries);
    const hourLong = entries.filter(
      ([kind, from, until]) => kind === 'stay' && (until - from) * MINUTE > HOUR,
    );
    // For the last two hours the phone flips by 85 m every minute.
    assert.deepEqual(hourLong, [
      ['stay', 9, 113],
      ['stay', 122, 189],
      ['stay', 446, 576],
    ]);
    const roughHours = entries.filter(([, from, until]) => from >= 236 && until <= 447);
    assert.ok(
      roughHours.every(
        ([kind, from, until]) => kind === 'gap' || (kind === 'stay' && until - from < 15),
      ),
    );
    assert.ok(entries.length < 20);
  },
);

test('a real drive is one trip, which its jumps do not lengthen', needsFieldData, async () => {
  const points = trace('vehicle');
  const [trip, ...others] = (await dayOf(points)).entries;
  const lengthOf = (line) =>
    line.slice(1).reduce((sum, point, at) => sum + distanceM(point, line[at]), 0);
  // The best fixes alone miss some of the way, so the drive was at least this long.
  const leastM = lengthOf(points.filter(({ accuracyM }) => accuracyM && accuracyM < 25));
  assert.ok(others.every(({ kind }) => kind === 'stay'));
  assert.ok(lengthOf(points) > 2 * leastM);
  assert.ok(trip.distanceM > leastM && trip.distanceM < 1.15 * leastM, `${trip.distanceM} m`);
});

test('a real round trip is a trip, and a walk keeps its three gaps', needsFieldData, async () => {
  const [loop, ...rest] = (await dayOf(trace('short-drive'))).entries;
  assert.deepEqual([loop.kind, loop.distanceM > 2000, rest], ['trip', true, []]);
  const gaps = outline((await dayOf(trace('walk'))).entries).filter(([kind]) => kind === 'gap');
  assert.deepEqual(gaps, [
    ['gap', 50, 60],
    ['gap', 61, 75],
    ['gap', 80, 95],
  ]);
});
