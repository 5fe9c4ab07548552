import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, fallbackEtaSec } from '@family/common/geo';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { installTown, SPOTS, TOWN_CENTRE } from '../made-up-town/index.js';
import { estimateTimes } from '../src/services/region/eta.js';
import { backendFor, createGuardian } from './support/index.js';
import { tilePathAt } from './support/region.js';

const { home, work, school } = SPOTS;
const FAR_AWAY = { lat: 47.37, lng: 8.54 };
const etaPath = (from, to) => `/eta?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}`;
const fallback = (from, to) => ({ etaSec: fallbackEtaSec(from, to), approximate: true });

test('with no region, an ETA is distance over 40 km/h and nothing is said of addresses', async (t) => {
  const dana = await createGuardian(await backendFor(t));
  assert.deepEqual(await dana.get(etaPath(work, home)), fallback(work, home));
  assert.deepEqual(await dana.get('/geocode?q=school'), { available: false, results: [] });
  assert.deepEqual(await dana.get(`/address?at=${home.lat},${home.lng}`), { label: null });
  assert.deepEqual(await dana.get('/streets'), { available: false });
  assert.equal((await dana.request('GET', '/eta?from=47,9&to=north')).body.field, 'to');
});

test('with a region', async (t) => {
  const backend = await backendFor(t, { prepare: installTown });
  const dana = await createGuardian(backend);

  async function tileAt(point, zoom, encoding = 'gzip') {
    const headers = { authorization: `Bearer ${dana.accessToken}`, 'accept-encoding': encoding };
    const reply = await fetch(backend.url + tilePathAt(point, zoom), { headers });
    assert.equal(reply.headers.get('content-encoding') ?? 'identity', encoding);
    const { layers } = new VectorTile(new PbfReader(await reply.arrayBuffer()));
    return (name) =>
      Array.from({ length: layers[name]?.length }, (_, at) => layers[name].feature(at));
  }
  const namesOf = (features) => features.map(({ properties }) => properties.name);

  await t.test('a map with nothing else to show can open on its middle', async () => {
    const { middle } = await dana.get('/streets');
    assert.ok(distanceM(middle, TOWN_CENTRE) < middle.radiusM, JSON.stringify(middle));
    assert.ok(middle.radiusM < 10_000);
  });

  await t.test('an ETA follows the roads, and falls back off their edge', async () => {
    const { etaSec, approximate } = await dana.get(etaPath(work, home));
    assert.ok(!approximate && etaSec > fallbackEtaSec(work, home) && etaSec < 900, `${etaSec} s`);
    assert.deepEqual(await dana.get(etaPath(home, FAR_AWAY)), fallback(home, FAR_AWAY));
  });

  await t.test('a table of times falls back only for the point with no road', async () => {
    const { etaSec } = await dana.get(etaPath(home, school));
    const { sec, approximate } = await estimateTimes(backend.ctx, [home, school, FAR_AWAY]);
    assert.ok(approximate && Math.abs(sec[0][1] - etaSec) < 30, `${sec[0][1]} and ${etaSec} s`);
    assert.deepEqual([sec[0][0], sec[0][2]], [0, fallbackEtaSec(home, FAR_AWAY)]);
    assert.equal((await estimateTimes(backend.ctx, [work], [home, school])).approximate, false);
  });

  await t.test('a position gets no more detail than its accuracy allows', async () => {
    const label = async ({ lat, lng }, query = '') =>
      (await dana.get(`/address?at=${lat},${lng}${query}`)).label;
    assert.equal(await label(home), '1934 Eastern Avenue');
    assert.equal(await label(home, '&accuracyM=50'), '1934 Eastern Avenue');
    assert.equal(await label(home, '&accuracyM=50.5'), 'Eastern Avenue');
    assert.equal(await label(home, '&accuracyM=0'), 'Eastern Avenue');
    assert.equal(await label(home, '&accuracyM=2000'), 'Springfield');
    assert.equal(await label(work), 'Old Post Road');
    assert.equal(await label(FAR_AWAY), null);
    for (const edge of [
      { lat: 90, lng: 0 },
      { lat: 0, lng: 180 },
    ])
      assert.equal(await label(edge), null);
  });

  await t.test('tiles hold named streets, towns, parks and water', async () => {
    const close = await tileAt(school, 14, 'identity');
    assert.ok(namesOf(close('edges')).includes('North Main Street'));
    assert.ok(namesOf(close('names')).includes(school.name));

    const town = await tileAt(TOWN_CENTRE, 10);
    assert.equal(town('parks').length, 2);
    assert.deepEqual(namesOf(town('waterways')), ['Slow River']);

    const wide = await tileAt(TOWN_CENTRE, 7);
    assert.deepEqual(namesOf(wide('towns')), ['Springfield']);
    assert.deepEqual(
      new Set(wide('edges').map(({ properties }) => properties.road_class)),
      new Set([1, 2]),
    );
    assert.deepEqual((await tileAt(FAR_AWAY, 14))('edges'), []);
    assert.equal((await dana.request('GET', '/streets/15/0/0')).status, 400);
  });

  await t.test('a lake that is mapped in pieces is whole, and keeps its island', async () => {
    const [lake] = (await tileAt(work, 10))('water');
    assert.deepEqual(
      lake.loadGeometry().map((ring) => ring.length > 10),
      [true, false],
    );
  });
});
