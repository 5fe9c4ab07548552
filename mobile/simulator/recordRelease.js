import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE, toIso } from '@family/common/time';
import { sql } from 'kysely';
import { addChild, createFamily, givePhone } from './family.js';
import { HOME, SCHOOL } from './scene.js';
import { startWorld } from './world.js';

// `node mobile/simulator/recordRelease.js 3` records what today's app saves as format 3: a guardian's
// iPhone and a child's Android phone that went to school offline, and their server's database.
const format = process.argv[2];
const folder = join(import.meta.dirname, 'fixtures');
const world = await startWorld({ jobsEveryMs: MINUTE });

const { guardian } = await createFamily(world, [HOME, SCHOOL]);
const child = await addChild(world, guardian);
const details = { name: 'Otters', kind: 'season', timeZone: 'UTC' };
const { carpool } = await guardian.call('POST', '/carpools', details);
const { leg } = await guardian.call('POST', `/carpools/${carpool.id}/legs`, {
  direction: 'to',
  windowStart: toIso(Date.now() + 2 * DAY),
  windowEnd: toIso(Date.now() + 2 * DAY + HOUR),
});
const phones = [
  await givePhone(world, guardian, { platform: 'ios', start: HOME }),
  await givePhone(world, child, { platform: 'android', start: HOME, clockOffsetMs: HOUR }),
];
await world.run(10 * MINUTE);

for (const phone of phones) {
  phone.setNetwork('offline');
  phone.journeys.goTo(SCHOOL);
}
const { app } = phones[0].process;
await world.finish(
  app.queueClaims([{ legId: leg.id, carpoolId: carpool.id, label: 'To the pool' }]),
);
await world.run(30 * MINUTE);
await world.finish(app.setOwnPause(guardian.id, true));

const saved = phones.map(({ platform, clockOffsetMs, storage, location }, index) => ({
  memberId: [guardian, child][index].id,
  platform,
  clockOffsetMs,
  storage: Object.fromEntries(storage),
  tasks: Object.fromEntries(location.taskNames.map((name) => [name, location.optionsOf(name)])),
}));
const copy = join(folder, `${format}.db`);
mkdirSync(folder, { recursive: true });
await sql`vacuum into ${copy}`.execute(world.db);
writeFileSync(`${copy}.gz`, gzipSync(readFileSync(copy)));
rmSync(copy);
const record = { at: Date.now(), phones: saved };
writeFileSync(join(folder, `${format}.json`), `${JSON.stringify(record, null, 2)}\n`);
await world.stop();
