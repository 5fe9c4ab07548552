import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { destination } from '@family/common/geo';
import { MINUTE, SECOND, toIso } from '@family/common/time';
import { addChild, createFamily, givePhone, signUp } from './family.js';
import { startWorld, WORLD_START } from './world.js';

const POOL = { lat: 46.8, lng: -96.8 };
// Omar drives at the fallback ETA's 40 km/h, so each update can be held against his true arrival.
const SPEED_M_PER_SEC = 40 / 3.6;
const km = (distance) => destination(POOL, distance * 1000, 0);
const at = (clock) => Date.parse(`${toIso(WORLD_START).slice(0, 10)}T${clock}:00Z`);

/**
 * Dana's teen Sam lives 3 km from the pool, Priya's child Mia 8 km, and the driver Omar 16 km.
 * Everyone has a closed phone, of one kind or the other.
 */
async function threeFamilies(world, [oneKind, otherKind]) {
  const { guardian: dana, teen: sam } = await createFamily(world, []);
  const [priya, omar] = [await signUp(world, 'Priya'), await signUp(world, 'Omar')];
  const details = { name: 'Otters', kind: 'season', timeZone: 'UTC' };
  const path = `/carpools/${(await dana.call('POST', '/carpools', details)).carpool.id}`;
  for (const guardian of [priya, omar]) {
    guardian.id = (await guardian.call('POST', '/families', { name: 'Friends' })).member.id;
    const { invite } = await dana.call('POST', `${path}/invites`, {});
    await guardian.call('POST', '/invites/accept', invite);
  }
  const mia = await addChild(world, priya);
  for (const [guardian, rider, distance] of [
    [dana, sam, 3],
    [priya, mia, 8],
  ]) {
    await guardian.call('PUT', `${path}/riders/${rider.id}`, { shareName: true });
    await guardian.call('PUT', `${path}/stop`, { label: `${distance} km stop`, ...km(distance) });
  }
  const homes = [
    [omar, 16, oneKind],
    [dana, 3, oneKind],
    [sam, 3, otherKind],
    [priya, 8, otherKind],
    [mia, 8, oneKind],
  ];
  for (const [person, distance, platform] of homes) {
    person.phone = await givePhone(world, person, { platform, start: km(distance) });
    person.phone.close();
  }
  return { dana, sam, priya, mia, omar, path };
}

/** Plays the day, and gives the true time of each thing that happened. */
async function playDay(world, { dana, sam, priya, mia, omar: { phone }, path }) {
  const times = {};
  const waitUntil = (clock) => world.run(at(clock) - Date.now());
  const savedStops = () => JSON.stringify([...phone.storage]).match(/\d km stop/g) ?? [];

  /** Omar takes out his phone, does something in the app, and puts it away again. */
  async function inApp(act = async () => {}) {
    phone.open();
    const tappedAt = Date.now();
    await world.finish(act(phone.process.app));
    await world.run(5 * SECOND);
    phone.close();
    return tappedAt;
  }
  const mark = (leg, rider, state) =>
    inApp((app) => app.queueMark(leg, { memberId: rider.id }, state));

  async function driveTo(distance) {
    await world.run(phone.journeys.goTo(km(distance), SPEED_M_PER_SEC));
    return Date.now();
  }

  await waitUntil('14:00');
  const practice = {
    id: randomUUID(),
    title: 'Practice',
    point: POOL,
    start: toIso(at('17:00')),
    end: toIso(at('18:00')),
  };
  const { legs } = await dana.call('POST', `${path}/events`, practice);
  const [there, home] = legs;
  await waitUntil('15:00');
  await inApp((app) => app.queueRequest({ method: 'post', url: `${path}/claims`, body: { legs } }));
  await waitUntil('15:30');
  await dana.call('DELETE', `/legs/${home.id}/riders/${sam.id}`, {});
  // His phone is out of reach when Priya adds a note, and still saves it before he opens the app.
  await waitUntil('15:40');
  phone.setNetwork('offline');
  await priya.call('PUT', `${path}/stop`, { label: '8 km stop', ...km(8), note: 'Side gate' });
  await waitUntil('15:50');
  phone.setNetwork('up');
  await waitUntil('16:25');
  assert.match(JSON.stringify([...phone.storage]), /Side gate/);
  assert.deepEqual(savedStops(), ['8 km stop', '3 km stop', '8 km stop']);

  await inApp();
  times.atMia = await driveTo(8);
  await mark(there, mia, 'aboard');
  times.atSam = await driveTo(3);
  phone.setNetwork('offline');
  await mark(there, sam, 'aboard');
  await driveTo(0);
  times.miaAtPool = await mark(there, mia, 'dropped');
  times.samAtPool = await mark(there, sam, 'dropped');
  await inApp((app) => app.queueDone(there));
  assert.deepEqual(savedStops(), ['8 km stop']);
  await driveTo(9);
  // The signal comes back only after the leg's window has closed.
  await waitUntil('17:20');
  phone.setNetwork('up');
  await inApp();

  await waitUntil('17:47');
  await inApp();
  times.backAtPool = await driveTo(0);
  await mark(home, mia, 'aboard');
  times.miaHome = await driveTo(8);
  await mark(home, mia, 'dropped');
  // He forgets to tap Done.
  await waitUntil('19:15');
  assert.deepEqual(savedStops(), []);
  return times;
}

/** Each alert is `[type, when it happened, when the phone could first hear of it]`. */
async function assertHeard(name, person, expected) {
  const { alerts } = await person.phone.process.app.api.get('/alerts');
  const inbox = [...alerts].filter(({ data }) => data.type.startsWith('leg:')).reverse();
  const shown = person.phone.notifications.filter(({ id }) =>
    inbox.some((alert) => alert.id === id),
  );
  assert.deepEqual(
    [name, ...inbox.map(({ data }) => data.type)],
    [name, ...expected.map(([type]) => type)],
  );
  assert.deepEqual(
    [name, ...shown.map(({ title }) => title)],
    [name, ...inbox.map(({ title }) => title)],
  );
  for (const [index, [type, happenedAt, hearableAt = happenedAt]] of expected.entries()) {
    const errors = [Date.parse(inbox[index].at) - happenedAt, shown[index].at - hearableAt];
    assert.ok(
      errors.every((ms) => Math.abs(ms) <= 30 * SECOND),
      `${name}, ${type}: ${errors} ms out`,
    );
  }
  assert.deepEqual(person.phone.faults, []);
}

for (const kinds of [
  ['ios', 'android'],
  ['android', 'ios'],
]) {
  test(`a driver on ${kinds[0]}: closed phones get each alert of a day once, in order, with its real time`, async (t) => {
    const world = await startWorld({ startAt: at('13:50'), jobsEveryMs: 10 * SECOND });
    t.after(world.stop);
    const people = await threeFamilies(world, kinds);
    const times = await playDay(world, people);

    const warnings = [
      ['leg:uncovered', at('14:00')],
      ['leg:uncovered', at('14:30')],
    ];
    const covered = [...warnings, ['leg:covered', at('15:00')]];
    const approach = (arrival) => [
      ['leg:10', arrival - 10 * MINUTE],
      ['leg:2', arrival - 2 * MINUTE],
    ];
    const expected = {
      omar: [...warnings, ['leg:riders', at('15:30')], ['leg:stop', at('15:40'), at('15:50')]],
      sam: approach(times.atSam),
      mia: [...approach(times.atMia), ...approach(times.backAtPool)],
      dana: [
        ...covered,
        ...approach(times.atSam),
        ['leg:aboard', times.atSam, at('17:20')],
        ['leg:dropped', times.samAtPool, at('17:20')],
      ],
      priya: [
        ...covered,
        ...approach(times.atMia),
        ['leg:aboard', times.atMia],
        ['leg:dropped', times.miaAtPool, at('17:20')],
        ...approach(times.backAtPool),
        ['leg:aboard', times.backAtPool],
        ['leg:dropped', times.miaHome],
      ],
    };
    for (const [name, alerts] of Object.entries(expected)) {
      people[name].phone.open();
      await world.finish(assertHeard(name, people[name], alerts));
    }
  });
}
