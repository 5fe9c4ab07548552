import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR, toIso } from '@family/common/time';
import { hourIn, practiceTimeZone } from '../demo/afternoon.js';
import { createClient, createStorage, eventually, PASSWORD, spawnServer } from './support/index.js';

const DEMO = join(import.meta.dirname, '../demo/run.js');

test('the demo replays a trace, sets the driver off once the app is open, and cleans up', async (t) => {
  const scratch = await createStorage({ sqlite: true });
  t.after(scratch.remove);
  const folder = scratch.env.DATA_DIR;
  const trace = join(folder, 'trace.csv');
  writeFileSync(trace, '\ufeffoffsetSec,lat,lng,accuracyM\r\n0,40,-100,\r\n10,40.01,-100,5\r\n');
  const demo = await spawnServer(
    { ...scratch.env, TMPDIR: folder },
    { script: DEMO, args: ['--trace', trace] },
  );
  t.after(() => demo.stop());

  const tokens = await createClient(demo).post('/auth/login', {
    email: 'demo@example.com',
    password: PASSWORD,
  });
  await eventually(async () => {
    const { members } = await createClient(demo, tokens).get('/members');
    assert.equal(members.find(({ displayName }) => displayName === 'Sam').location.lat, 40.01);
    assert.ok(members.every(({ location }) => location));
  });
  const screen = await createClient(demo, tokens).connect();
  const { driverLocation: first } = await screen.next('leg:live');
  await screen.next('leg:live', ({ driverLocation }) => driverLocation.lat !== first.lat);
  assert.match(demo.output, /made up/);
  assert.equal(await demo.stop(), 0);
  assert.deepEqual(readdirSync(folder), ['trace.csv']);
});

test('the practice is in the afternoon, whenever and wherever the demo is run', () => {
  // A step of 49 hours meets every hour of the day in every season.
  for (let time = Date.UTC(2027, 0, 1); time < Date.UTC(2029, 0, 1); time += 49 * HOUR) {
    for (const ownZone of ['UTC', 'Asia/Kolkata']) {
      const zone = practiceTimeZone(time, ownZone);
      assert.ok(zone && [14, 15, 16, 17].includes(hourIn(zone, time)), `${toIso(time)} ${zone}`);
    }
  }
});
