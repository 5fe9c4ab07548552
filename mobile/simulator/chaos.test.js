import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@family/common/geo';
import { MAX_LIVE_LEASE_MS } from '@family/common/limits';
import { MINUTE, SECOND, toIso } from '@family/common/time';
import fc from 'fast-check';
import { givePhone, storedPoints } from './family.js';
import { HOME, playScene, recordQueuedPoints, SCHOOL } from './scene.js';

// For a longer hunt: CHAOS_RUNS=500 CHAOS_SEED=2 node --test mobile/simulator/chaos.test.js
const RUNS = Number(process.env.CHAOS_RUNS ?? 15);
const SEED = Number(process.env.CHAOS_SEED ?? 1);

const SPOTS = [HOME, SCHOOL, destination(HOME, 1500, 0), destination(SCHOOL, 190, 0)];

const MISHAPS = {
  open: (phone) => phone.open(),
  close: (phone) => phone.close(),
  kill: (phone) => phone.kill(),
  reboot: (phone) => phone.reboot(),
  offline: (phone) => phone.setNetwork('offline'),
  silent: (phone) => phone.setNetwork('silent'),
  online: (phone) => phone.setNetwork('up'),
  changeNetwork: (phone, pick) => phone.setNetworkType(pick % 2 ? 'wifi' : 'cellular'),
  loseReplies: (phone, pick) => (phone.repliesToLose = 1 + (pick % 3)),
  crashMidWrite: (phone, pick) => (phone.writesUntilCrash = 1 + (pick % 8)),
};
const ACTIONS = {
  watch: ({ map, watching }) => {
    watching.push({ from: Date.now(), until: Infinity });
    map.watch();
  },
  lookAway: ({ map, watching }) => {
    for (const spell of watching) spell.until = Math.min(spell.until, Date.now());
    map.lookAway();
  },
  move: ({ phone }, pick) => phone.journeys.goTo(SPOTS[pick % SPOTS.length]),
  narrow: ({ phone }, pick) =>
    phone.setPermission(['whileUsing', 'approximate', 'denied'][pick % 3]),
  servicesOff: ({ phone }) => phone.setServices(false),
  allow: ({ phone }) => {
    phone.setPermission('always');
    phone.setServices(true);
  },
};
for (const [name, mishap] of Object.entries(MISHAPS)) {
  ACTIONS[name] = ({ phone }, pick) => mishap(phone, pick);
  ACTIONS[`${name}Parent`] = ({ parent }, pick) => mishap(parent, pick);
}

const step = fc.record({
  action: fc.oneof(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom('move', 'move', 'watch', 'lookAway', 'allow', 'online', 'open', 'close'),
  ),
  pick: fc.nat(23),
  waitSec: fc.constantFrom(0.15, 1, 7, 20, 60, 150, 400),
});
const story = fc.record({
  seed: fc.nat(),
  steps: fc.array(step, { minLength: 25, maxLength: 45 }),
});

function crashWhenTold(phone) {
  const { onWrite } = phone;
  phone.onWrite = (key, text) => {
    onWrite?.(key, text);
    phone.writesUntilCrash -= 1;
    if (phone.writesUntilCrash === 0) phone.kill();
  };
}

/** A run of GPS is owed to a viewer, or else it is a burst or a restored task, and brief. */
function assertGpsKeptItsLease(phone, watching) {
  for (const { from, until } of phone.meter.gpsRuns) {
    const end = until ?? Date.now();
    let reasonUntil = from;
    for (const spell of watching) {
      if (spell.from <= reasonUntil + MAX_LIVE_LEASE_MS)
        reasonUntil = Math.max(reasonUntil, spell.until);
    }
    assert.ok(
      end - reasonUntil <= MAX_LIVE_LEASE_MS,
      `GPS ran ${(end - reasonUntil) / SECOND} s over`,
    );
  }
}

async function play(scene, steps) {
  const { world, guardian, teen, phone, platform } = scene;
  const parent = await givePhone(world, guardian, { platform, start: HOME });
  const before = await storedPoints(world, teen);
  const captured = recordQueuedPoints(phone);
  const stage = { ...scene, parent, watching: [] };
  [phone, parent].forEach(crashWhenTold);

  for (const { action, pick, waitSec } of steps) {
    ACTIONS[action](stage, pick);
    await world.run(waitSec * SECOND);
  }
  ACTIONS.lookAway(stage);
  await world.run(5 * MINUTE);
  for (const device of [phone, parent]) {
    Object.assign(device, { repliesToLose: 0, writesUntilCrash: 0 });
    device.setNetwork('up');
    device.open();
  }
  await world.run(15 * MINUTE);
  assert.equal(await world.finish(phone.process.app.flushQueue()), 0);

  const stored = (await storedPoints(world, teen)).slice(before.length);
  assert.deepEqual(
    stored.map(({ recordedAt }) => toIso(recordedAt)),
    [...captured.keys()].sort(),
  );

  const shown = [...parent.toasts, ...parent.notifications]
    .filter(({ data }) => data)
    .map(({ id }) => id);
  assert.deepEqual(shown, [...new Set(shown)]);
  if (!steps.some(({ action }) => action === 'crashMidWriteParent')) {
    const { alerts } = await guardian.call('GET', '/alerts');
    const missed = alerts.filter(
      ({ id, quiet, at }) => !quiet && !shown.includes(id) && Date.parse(at) > scene.startedAt,
    );
    assert.deepEqual(missed, []);
  }

  assertGpsKeptItsLease(phone, stage.watching);
  assertGpsKeptItsLease(parent, []);
  assert.deepEqual(parent.faults, []);
}

for (const platform of ['ios', 'android']) {
  test(`${platform}: whatever happens, points are stored once, alerts show once and GPS keeps its lease`, () =>
    fc.assert(
      fc.asyncProperty(story, ({ seed, steps }) =>
        playScene({ platform, seed, jobsEveryMs: 2 * MINUTE }, (scene) =>
          play({ ...scene, startedAt: Date.now() + MINUTE }, steps),
        ),
      ),
      { numRuns: RUNS, seed: SEED, endOnFailure: true },
    ));
}
