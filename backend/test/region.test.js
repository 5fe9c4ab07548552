import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fallbackEtaSec } from '@family/common/geo';
import { backendFor, createGuardian, needsFieldData } from './support/index.js';
import { installSampleRegion, MALBUN, VADUZ } from './support/region.js';

const etaPath = (from, to) => `/eta?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}`;
const fallback = (from, to) => ({ etaSec: fallbackEtaSec(from, to), approximate: true });

test('with no region, an ETA is distance over 40 km/h and search says it is unavailable', async (t) => {
  const dana = await createGuardian(await backendFor(t));
  assert.deepEqual(await dana.get(etaPath(VADUZ, MALBUN)), fallback(VADUZ, MALBUN));
  assert.deepEqual(await dana.get('/geocode?q=school'), { available: false, results: [] });
  assert.deepEqual(await dana.get('/streets'), { available: false });
  assert.equal((await dana.request('GET', '/eta?from=47,9&to=north')).body.field, 'to');
});

test('with a region', needsFieldData, async (t) => {
  const dana = await createGuardian(await backendFor(t, { prepare: installSampleRegion }));
  const search = async (text) => (await dana.get(`/geocode?q=${encodeURIComponent(text)}`)).results;

  await t.test('an ETA follows the roads, and falls back off their edge', async () => {
    const { etaSec, approximate } = await dana.get(etaPath(VADUZ, MALBUN));
    assert.ok(!approximate && etaSec > 800 && etaSec < 950, `${etaSec} s`);
    const zurich = { lat: 47.37, lng: 8.54 };
    assert.deepEqual(await dana.get(etaPath(VADUZ, zurich)), fallback(VADUZ, zurich));
  });

  await t.test('an address is found in any letter case, with or without accents', async () => {
    const [found] = await search('Städtle 32');
    assert.match(found.label, /Städtle 32/);
    for (const text of [
      'stadtle 32',
      'STÄDTLE 32',
      '32 städtle',
      ' Städtle  32, '.normalize('NFD'),
    ]) {
      const [{ lat, lng }] = await search(text);
      assert.deepEqual([lat, lng], [found.lat, found.lng], text);
    }
  });

  await t.test('search syntax stays text', async () => {
    for (const text of ['"', 'zzz OR Vaduz', 'NEAR(zzz', '*', "zzz'; --"])
      assert.deepEqual(await search(text), [], text);
  });

  await t.test('a street tile has the roads', async () => {
    assert.match(await dana.get('/streets/14/8625/5753'), /road_class/);
    assert.equal((await dana.request('GET', '/streets/15/0/0')).status, 400);
  });
});
