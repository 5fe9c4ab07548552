import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@family/common/time';
import { backendFor, createFullFamily, SCHOOL } from '../support/index.js';

test('after a withdrawal no reply, event or ETA tells anyone where the child is', async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const { guardian, teen, child, consent, pickup, carpool } = await createFullFamily(backend);
  const childsLatitude = new RegExp(SCHOOL.lat);
  assert.match(JSON.stringify(await teen.sees(child)), childsLatitude);
  await backend.settled();
  const sockets = [await guardian.connect(), await teen.connect()];
  await guardian.post(`/consents/${consent.id}/withdraw`);
  assert.equal((await guardian.get(`/pickups/${pickup.id}`)).pickup.state, 'cancelled');

  for (const viewer of [guardian, teen]) {
    const { location, currentPlace } = await viewer.sees(child);
    assert.deepEqual([location, currentPlace], [null, null]);
    const { status } = await viewer.request('POST', '/pickups', { riderMemberId: child.id });
    assert.ok(status >= 400 && status < 500, `A pickup to the child's position got ${status}`);
    backend.clock.advance(SECOND);
    await viewer.checkIn([{ lat: 47.11, lng: SCHOOL.lng }]);
    await backend.settled();
    for (const path of ['/members', '/pickups', '/alerts']) {
      assert.doesNotMatch(JSON.stringify(await viewer.get(path)), childsLatitude, path);
    }
  }
  const heard = JSON.stringify(sockets.map(({ log }) => log));
  assert.doesNotMatch(heard, childsLatitude);
  assert.doesNotMatch(heard, /"lastEtaSec":\d/);

  assert.equal((await guardian.get(`/members/${child.id}/export`)).points.length, 2);
  assert.equal((await guardian.get(`/members/${child.id}/data`)).counts.points, 2);
  assert.match(JSON.stringify(await guardian.get(`/carpools/${carpool.id}`)), /Mia/);
});
