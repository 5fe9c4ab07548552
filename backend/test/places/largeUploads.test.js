import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MAX_POINTS_PER_DAY } from '@family/common/limits';
import { DAY, MINUTE } from '@family/common/time';
import { raiseAlerts } from '../../src/services/alerts/alerts.js';
import { createGuardian, eventually, invite, postgresUrl } from '../support/index.js';
import { alertsOf, ELSEWHERE, eventsOf, SCHOOL, startScene } from './scene.js';

const { backend, clock, family } = await startScene({ env: { RATE_LIMIT_SCALE: '1' } });
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const PLACES = 30;

async function familyOnOneSpot() {
  const dana = await createGuardian(backend);
  for (let index = 0; index < PLACES; index++) await dana.post('/places', SCHOOL);
  return { dana, sam: await invite(backend, dana, 'teen', 'Sam') };
}

/** Points that arrive at School and leave it again, `count` times over. */
const visitsFrom = (start, count) =>
  times(3 * count, (index) => ({
    ...(index % 3 === 2 ? ELSEWHERE : SCHOOL),
    recordedAt: start + index * 3 * MINUTE,
  }));

test('every late crossing is stored in slices, and only the last for each place is alerted', async () => {
  const { dana, sam } = await familyOnOneSpot();
  const points = visitsFrom(clock.now() - DAY, 100);
  await Promise.all([sam.checkIn(points), sam.checkIn(points), backend.runJob('heldEvents')]);

  const round = ['arrive', 'leave'].flatMap((type) => Array(PLACES).fill(`${type} School`));
  assert.deepEqual(await eventsOf(dana, sam), Array(100).fill(round).flat());
  assert.deepEqual(await eventsOf(dana, sam, '?limit=40'), round.slice(-40));
  assert.deepEqual(
    (await alertsOf(dana, 'place:')).map(({ title, at, quiet }) => [title, Date.parse(at), quiet]),
    Array(PLACES).fill(['Sam left School', points.at(-1).recordedAt, true]),
  );
});

test('alerts that a failed upload left unsent are sent by the job, once each', async (t) => {
  const { dana, sam } = await familyOnOneSpot();
  // The database fails as soon as the first slice of alerts has been committed.
  const outage = t.mock.method(backend.db, 'transaction');
  const push = t.mock.method(backend.ctx.push, 'send', () =>
    outage.mock.mockImplementation(() => {
      throw new Error('Connection terminated');
    }),
  );
  await assert.rejects(sam.checkIn(visitsFrom(clock.now() - DAY, 1)), /503/);
  for (const { mock } of [outage, push]) mock.restore();
  assert.ok((await alertsOf(dana, 'place:')).length < PLACES);

  clock.advance(MINUTE);
  await backend.runJob('heldEvents');
  assert.equal((await alertsOf(dana, 'place:')).length, PLACES);
});

test("points past a day's limit are acknowledged and not stored, and the pin still moves", async () => {
  const { dana, sam } = await family();
  const start = Math.floor(clock.now() / DAY) * DAY;
  const upload = (first) =>
    sam.checkIn(times(500, (index) => ({ ...ELSEWHERE, recordedAt: start + first + index })));
  await upload(0);
  for (let first = 0; first < MAX_POINTS_PER_DAY; first += 499) await upload(first);
  await sam.checkIn([{ ...ELSEWHERE, recordedAt: start - 1 }]);
  await sam.checkIn([{ ...SCHOOL, recordedAt: clock.now() - 1 }, SCHOOL]);

  const stored = await backend.db
    .selectFrom('locationPoints')
    .select('recordedAt')
    .where('memberId', '=', sam.id)
    .execute();
  assert.equal(stored.length, MAX_POINTS_PER_DAY + 1);
  const { location, currentPlace } = await dana.sees(sam);
  assert.deepEqual([location.lat, currentPlace.name], [SCHOOL.lat, 'School']);
});

const notice = (memberId, title, extra) => ({
  memberId,
  title,
  body: '',
  data: { type: 'test' },
  ...extra,
});

test('the inbox comes in full pages, in order, past any number of hidden alerts', async () => {
  const { dana, sam } = await family();
  await dana.put(`/visibility/${sam.id}`, { places: false });
  const titles = times(1000, String);
  const hidden = times(600, () =>
    notice(sam.id, 'Hidden', { aboutMemberId: dana.id, needsPlaces: true }),
  );
  await raiseAlerts(backend.ctx, [...titles.map((title) => notice(sam.id, title)), ...hidden]);

  const first = await sam.get('/alerts?limit=100000');
  const second = await sam.get(`/alerts?before=${first.next}`);
  assert.deepEqual([first.alerts.length, second.next], [500, null]);
  assert.deepEqual(
    [...first.alerts, ...second.alerts].map(({ title }) => title),
    titles.reverse(),
  );
  assert.deepEqual(await sam.refusal('GET', '/alerts?before=1'), [400, 'INVALID_INPUT']);
});

test('a fresh alert does not wait behind a backlog that was never acknowledged', async () => {
  const { sam } = await family();
  await raiseAlerts(
    backend.ctx,
    times(200, () => notice(sam.id, 'Old')),
  );
  clock.advance(MINUTE);
  await raiseAlerts(backend.ctx, [notice(sam.id, 'Fresh')]);
  const { alerts } = await sam.checkIn();
  assert.deepEqual([alerts.length, alerts.at(-1).title], [50, 'Fresh']);
});

const onPostgres = { skip: !postgresUrl && 'Only PostgreSQL locks rows.' };

async function untilBlocking(pid) {
  const blocked = sql`select 1 from pg_stat_activity where ${pid} = any(pg_blocking_pids(pid))`;
  await eventually(async () => (await blocked.execute(backend.db)).rows.length > 0);
}

for (const removed of ['uploader', 'watcher']) {
  test(
    `removing the ${removed} in the middle of an upload does not deadlock`,
    onPostgres,
    async (t) => {
      const dana = await createGuardian(backend);
      const watcher = await invite(backend, dana, 'guardian', 'Lee');
      const uploader = await invite(backend, dana, 'teen', 'Sam');
      await watcher.post('/places', SCHOOL);
      await uploader.checkIn([{ ...ELSEWHERE, recordedAt: clock.now() - 2 * DAY }]);
      await backend.settled();

      // The upload stops after its first query, which takes its lock, until the removal waits for it.
      // A deadlock is retried, so it shows only in the errors with which transactions end.
      const failures = [];
      let removal;
      const holdingBack = (pid) => ({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
          if (removal) return result;
          removal = dana.delete(`/members/${{ uploader, watcher }[removed].id}`);
          await untilBlocking(pid);
          return result;
        },
      });
      const begin = backend.db.transaction.bind(backend.db);
      t.mock.method(backend.db, 'transaction', () => ({
        execute: (work) =>
          begin()
            .execute(async (transaction) => {
              const [{ pid }] = (await sql`select pg_backend_pid() as pid`.execute(transaction))
                .rows;
              return work(transaction.withPlugin(holdingBack(pid)));
            })
            .catch((error) => {
              failures.push(error.message);
              throw error;
            }),
      }));
      await uploader.checkIn(visitsFrom(clock.now() - DAY, 1));
      assert.deepEqual([await removal, failures], [{}, []]);
    },
  );
}
