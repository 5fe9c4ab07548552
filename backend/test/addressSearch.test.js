import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@family/common/geo';
import fc from 'fast-check';
import { installTown, SPOTS, townsOfState } from '../made-up-town/index.js';
import { HOUSES } from '../made-up-town/townPlan.js';
import { findClearMatch } from '../src/services/region/addresses.js';
import { backendFor, createGuardian, invite, needsFieldData } from './support/index.js';
import { installSampleRegion } from './support/region.js';

const TOWNS = townsOfState(4);
const SHORT_FORMS = { North: 'N', South: 'S.', Street: 'St', Avenue: 'Ave.' };

const search = async (person, text) =>
  (await person.get(`/geocode?q=${encodeURIComponent(text)}`)).results;
const best = async (person, text) => (await search(person, text))[0];

test('in a state whose towns share their street names', async (t) => {
  const prepare = (dataDir) => installTown(dataDir, { towns: TOWNS.length });
  const backend = await backendFor(t, { prepare });
  const brookton = TOWNS[3];
  const dana = await createGuardian(backend);
  await dana.post('/places', { name: 'Home', lat: brookton.lat, lng: brookton.lng });

  for (const [text, label, ...ignored] of [
    ['123 N Main St', '123 North Main Street, Brookton'],
    ['Lincoln Elementary', 'Lincoln Elementary School, near Brookton'],
    ['Lincoln Elem - Gym', 'Lincoln Elementary School, near Brookton', 'Gym'],
    ['Lincoln ES', 'Lincoln Elementary School, near Brookton'],
    ['carneg', 'Carnegie Library, near Brookton'],
    ['123 N Main St Apt 4, Springfield, IL', '123 North Main Street, Springfield', 'Apt 4', 'IL'],
    [
      'Riverside Park Field 3, 200 Oak Ave, Springfield, IL',
      '200 Oak Avenue, Springfield',
      'Riverside Park Field 3',
      'IL',
    ],
    ['Riverside Park, 201 Oak Ave, Ashford', 'Riverside Park, near Ashford', '201 Oak Ave'],
    ['123 north main street ashford illinois', '123 North Main Street, Ashford', 'illinois'],
    ['Fairview Lincoln Elementary', 'Lincoln Elementary School, near Fairview'],
    ['200 oak ave 62702', '200 Oak Avenue, Fairview'],
    ['Oak Avenue 200', 'Oak Avenue 200, Brookton'],
    ['123B Fifth Ave #2', '123 5th Avenue, Brookton', '#2'],
    ['9999 N Main St', 'North Main Street, Brookton', '9999'],
    ['123 Zebra St, Ashford', 'Ashford', '123 Zebra St'],
    ['62703', '62703'],
    ['123 So. Main St', '123 South Main Street, Brookton'],
    ['Soccer Field 200 Oak Ave', '200 Oak Avenue, Brookton', 'Soccer Field'],
    ['lincoln e.s.', 'Lincoln Elementary School, near Brookton'],
    ['Carnegie’s Library', 'Carnegie Library, near Brookton'],
  ]) {
    await t.test(`"${text}" finds ${label}`, async () => {
      const found = await best(dana, text);
      assert.deepEqual([found.label, found.ignored], [label, ignored]);
    });
  }

  await t.test('any house comes first, however its address is written', async () => {
    const addresses = fc.record({
      house: fc.constantFrom(...HOUSES),
      town: fc.constantFrom(...TOWNS),
      venue: fc.constantFrom('', 'Gym, ', 'Field 2 - ', 'Lincoln Elementary School, '),
      unit: fc.constantFrom('', ' Apt 100', ' #3'),
      ending: fc.constantFrom('', ', IL', ' IL 99999-1234', ', IL, USA'),
      isShort: fc.boolean(),
      letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    });
    const findsIt = async ({ house, town, venue, unit, ending, isShort, letterCase }) => {
      const street = house.street.replace(/\w+/g, (word) => (isShort && SHORT_FORMS[word]) || word);
      const text = `${venue}${house.number} ${street}${unit}, ${town.name}${ending}`[letterCase]();
      const { label } = await best(dana, text);
      assert.equal(label, `${house.number} ${house.street}, ${town.name}`, `${text} gave ${label}`);
    };
    await fc.assert(fc.asyncProperty(addresses, findsIt), { seed: 18, numRuns: 150 });
  });

  await t.test('the caller’s own position counts, and nobody else’s', async () => {
    const lee = await createGuardian(backend);
    const teen = await invite(backend, lee, 'teen', 'Maya');
    await teen.checkIn([{ lat: TOWNS[2].lat, lng: TOWNS[2].lng }]);
    assert.match((await best(teen, '200 Oak Ave')).label, /Ashford/);
    assert.doesNotMatch((await best(lee, '200 Oak Ave')).label, /Ashford/);
  });

  await t.test('search syntax stays text', async () => {
    for (const text of ['"', 'zzz NOT yyy', 'NEAR(zzz', '*', "zzz'; --", 'constructor']) {
      assert.deepEqual(await dana.get(`/geocode?q=${encodeURIComponent(text)}`), {
        available: true,
        results: [],
      });
    }
  });

  await t.test('one account’s many searches do not go before another’s', async () => {
    const answered = [];
    const ask = (asker) =>
      backend.ctx.region.search('zz', [], asker).then(() => answered.push(asker));
    await Promise.all([...Array(20).fill('busy'), 'other'].map(ask));
    assert.equal(answered.indexOf('other'), 1);
  });

  await t.test('a match is clear only when nothing else could be meant', async () => {
    const clear = async (text) => (await findClearMatch(backend.ctx, text, SPOTS.home))?.label;
    assert.equal(await clear('Field 3, 200 Oak Ave, Ashford, IL'), '200 Oak Avenue, Ashford');
    assert.equal(await clear('200 Oak Ave, 2nd Floor, Ashford'), '200 Oak Avenue, Ashford');
    assert.equal(await clear('Riverside Park, 9 Oak Ave, Ashford'), 'Riverside Park, near Ashford');
    assert.equal(
      await clear('Lincoln Elementary, Fairview'),
      `${SPOTS.school.name}, near Fairview`,
    );
    for (const text of [
      'Lincoln Elementary',
      '200 Oak Ave',
      '123 Main St, Ashford',
      'Oak Ave, Ashford',
      'Ashford',
    ]) {
      assert.equal(await clear(text), undefined, text);
    }
  });
});

test('in one town, a name alone is clear, unless the text may mean somewhere else', async (t) => {
  const { ctx } = await backendFor(t, { prepare: installTown });
  const park = await findClearMatch(ctx, 'Riverside Park Field 3', SPOTS.home);
  assert.ok(distanceM(park, SPOTS.park) < 1);
  for (const text of [
    '200 Oak Ave, Chicago, IL',
    '200 Oak St',
    '200 W Oak Ave',
    'Elementary School',
    'Old Riverside Park',
    'Riverside Park Academy',
    'Riverside Park, 9 Zebra Rd',
    'TBD',
  ]) {
    assert.equal(await findClearMatch(ctx, text, SPOTS.home), null, text);
  }
  assert.equal(await findClearMatch(ctx, 'Riverside Park', { lat: 40, lng: 9 }), null);
});

test('real addresses in Baltimore are found as schedules write them', needsFieldData, async (t) => {
  const prepare = (dataDir) => installSampleRegion(dataDir, 'baltimore');
  const dana = await createGuardian(await backendFor(t, { prepare }));
  const gym = await best(dana, 'Gym, 1934 Eastern Ave, Baltimore');
  assert.deepEqual([gym.label, gym.ignored], ['1934 Eastern Avenue, Baltimore', ['Gym']]);
  assert.ok(distanceM(await best(dana, '21224'), gym) < 5000);
  assert.equal((await dana.get(`/address?at=${gym.lat},${gym.lng}`)).label, '1934 Eastern Avenue');
  for (const [text, label] of [
    ['1100 Fort Ave', '1100 East Fort Avenue, Baltimore'],
    ['7018 Gough St, Baltimore, MD 21224', '7018 Gough Street, Highlandtown'],
    ['Patterson H.S.', 'Patterson High School'],
    ['Joseph Lee Rec Ctr', 'Joseph Lee Recreation Center'],
    ["St Elizabeth's School", 'Saint Elizabeth School'],
    ['Utz Field', 'Utz-Twardowicz Stadium'],
    ['Zebra Middle School, 9 Thames St', 'Thames Street, Baltimore'],
    ['Canton, Baltimore, MD', 'Canton'],
  ]) {
    assert.equal((await best(dana, text)).label, label);
  }
});

test(
  'real addresses in Liechtenstein are found with or without accents',
  needsFieldData,
  async (t) => {
    const dana = await createGuardian(await backendFor(t, { prepare: installSampleRegion }));
    const found = await best(dana, 'Städtle 32');
    assert.equal((await dana.get(`/address?at=${found.lat},${found.lng}`)).label, 'Städtle 32');
    for (const text of [
      'stadtle 32',
      'Staedtle 32',
      'STÄDTLE 32',
      '32 städtle',
      ' Städtle  32, '.normalize('NFD'),
    ]) {
      assert.equal(distanceM(await best(dana, text), found), 0, text);
    }
    // A neighbouring village has this house, and Triesen's own is not on the map.
    assert.equal((await best(dana, 'Landstrasse 40 Triesen')).label, 'Landstrasse, Triesen');
  },
);
