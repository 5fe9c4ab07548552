import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, toIso } from '@family/common/time';
import {
  addLeg,
  addPendingChild,
  createCarpool,
  createGuardian,
  invite,
} from '../support/index.js';
import { addRider, km, stillBackend } from './scene.js';

// Random changes are made both on the server and in a plain model of the rules. After each one,
// everyone's replies must hold exactly the stops, positions and riders that the model allows.

const backend = await stillBackend();
const { clock } = backend;
const families = await Promise.all(
  ['Dana', 'Priya', 'Omar'].map(async (name, index) => {
    const guardian = await createGuardian(backend, name);
    const child = await addPendingChild(guardian, `Child${index}`);
    return { guardian, child, stop: { label: `Stop${index}`, ...km(index + 1) } };
  }),
);
const [organizer] = families;
const teen = await invite(backend, organizer.guardian, 'teen', 'Sam');

const isOver = (leg) => leg.isDone || clock.now() >= leg.start + 30 * MINUTE;
const isLive = (leg) =>
  Boolean(leg.driver) && !isOver(leg) && clock.now() >= leg.start - 15 * MINUTE;

async function startSeason() {
  const carpool = await createCarpool(families.map(({ guardian }) => guardian));
  const season = { path: `/carpools/${carpool.id}`, joined: new Set(), legs: [] };
  for (const family of families) await takePart(season, family);
  for (const minutes of [20, 45]) {
    const start = clock.now() + minutes * MINUTE;
    const { id } = await addLeg(organizer.guardian, carpool, start, 'to');
    season.legs.push({ id, path: `/legs/${id}`, start, driver: null, riders: new Set(families) });
  }
  return season;
}

async function takePart(season, family) {
  await family.guardian.put(`${season.path}/stop`, family.stop);
  await addRider(family.guardian, season.path, family.child);
  season.joined.add(family);
  for (const leg of season.legs) if (!isOver(leg)) leg.riders.add(family);
}

/** Makes a call, checks that it is taken exactly when the rules allow it, and says whether it was. */
async function attempt(season, family, isAllowed, ...call) {
  const expected = isAllowed && season.joined.has(family);
  const { status } = await family.guardian.request(...call);
  assert.ok(expected ? status === 200 : status >= 400 && status < 500, `${call}: ${status}`);
  return expected;
}

const CHANGES = {
  async claim(season, family, leg) {
    const isFree = !isOver(leg) && [null, family].includes(leg.driver);
    if (await attempt(season, family, isFree, 'POST', `${leg.path}/claim`)) leg.driver = family;
  },
  async release(season, family, leg) {
    const driver = leg.driver ?? family;
    const isAllowed = Boolean(leg.driver) && !isOver(leg) && clock.now() < leg.start;
    if (await attempt(season, driver, isAllowed, 'POST', `${leg.path}/release`)) leg.driver = null;
  },
  async finish(season, family, leg) {
    const isAllowed = leg.driver === family && (isLive(leg) || isOver(leg));
    if (await attempt(season, family, isAllowed, 'POST', `${leg.path}/done`)) leg.isDone = true;
  },
  async move(season, family, leg) {
    const start = leg.start + 10 * MINUTE;
    const window = {
      direction: 'to',
      windowStart: toIso(start),
      windowEnd: toIso(start + 30 * MINUTE),
    };
    if (await attempt(season, organizer, !isOver(leg), 'PUT', leg.path, window))
      Object.assign(leg, { start, driver: null });
  },
  async changeRider(season, family, leg) {
    const path = `${leg.path}/riders/${family.child.id}`;
    if (leg.riders.delete(family)) await attempt(season, family, true, 'DELETE', path);
    else if (await attempt(season, family, !isOver(leg), 'PUT', path, { shareName: true }))
      leg.riders.add(family);
  },
  async leaveOrReturn(season, family, leg) {
    if (family === organizer) return;
    if (!season.joined.delete(family)) {
      const { invite } = await organizer.guardian.post(`${season.path}/invites`);
      await family.guardian.post('/invites/accept', invite);
      return takePart(season, family);
    }
    const { guardian } = leg === season.legs[0] ? family : organizer;
    await guardian.delete(`${season.path}/families/${family.guardian.familyId}`);
    for (const each of season.legs) {
      each.riders.delete(family);
      if (each.driver === family && !isOver(each)) each.driver = null;
    }
  },
};

const seen = { stops: 0, positions: 0 };
const stopsIn = (reply) => [...new Set(JSON.stringify(reply).match(/Stop\d/g))].sort();

async function checkWhatIsShown(season, person, family) {
  const read = async (path) => (await person.request('GET', path)).body;
  const lists = await Promise.all([
    read(`${season.path}?endingAfter=${toIso(0)}`),
    read('/agenda'),
  ]);
  assert.deepEqual(stopsIn(lists), []);
  for (const leg of season.legs) {
    const [stops, progress] = await Promise.all([
      read(`${leg.path}/stops`),
      read(`${leg.path}/eta`),
    ]);
    const riders = [...leg.riders];
    const allowedStops =
      leg.driver === family && !isOver(leg) ? riders.map(({ stop }) => stop.label) : [];
    const seesDriver = isLive(leg) && leg.riders.has(family);
    assert.deepEqual(stopsIn(stops), allowedStops.sort());
    assert.deepEqual(
      [Boolean(progress.eta), stopsIn(progress)],
      [seesDriver, seesDriver ? [family.stop.label] : []],
    );

    const views = lists.flatMap(({ legs = [] }) => legs).filter(({ id }) => id === leg.id);
    assert.equal(views.length > 0, person === teen || season.joined.has(family));
    for (const view of views) {
      assert.equal(Boolean(view.driverLocation), seesDriver);
      assert.deepEqual(
        view.riders.map(({ memberId }) => memberId).sort(),
        riders.map(({ child }) => child.id).sort(),
      );
    }
    seen.stops += allowedStops.length;
    seen.positions += Number(seesDriver);
  }
}

test('nobody gets a stop or a position outside the rules, and no rider is lost', async () => {
  const step = fc.record({
    change: fc.constantFrom('claim', 'claim', ...Object.keys(CHANGES)),
    family: fc.nat(2),
    leg: fc.nat(1),
    minutes: fc.constantFrom(1, 5, 10),
  });
  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 12, maxLength: 16 }),
    async (steps) => {
      clock.advance(6 * HOUR);
      const season = await startSeason();
      for (const { change, family, leg, minutes } of steps) {
        await CHANGES[change](season, families[family], season.legs[leg]);
        clock.advance(minutes * MINUTE);
        await Promise.all(
          [teen, ...families.map(({ guardian }) => guardian)].map((person) =>
            person.checkIn([km(20)]),
          ),
        );
        await Promise.all([
          checkWhatIsShown(season, teen),
          ...families.map((each) => checkWhatIsShown(season, each.guardian, each)),
        ]);
      }
    },
  );
  await fc.assert(holds, { seed: 17, numRuns: 8 });
  assert.ok(seen.stops > 20 && seen.positions > 20, JSON.stringify(seen));
});
