import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReaderPool } from '../../src/services/schedules/readerPool.js';
import { calendar, fixture } from './reading.js';

const OPTIONS = { timeZone: 'America/Chicago', now: Date.UTC(2027, 0, 6) };

test('ends a reading at the deadline, and reads other files meanwhile and after', async (t) => {
  const pool = createReaderPool();
  t.after(pool.close);
  const neverMatches = [
    'DTSTART:20270302T173000',
    'RRULE:FREQ=WEEKLY;BYMONTH=2;BYMONTHDAY=30;COUNT=2',
  ];
  const readSeason = async () =>
    (await pool.compare(fixture('floating.ics'), [], OPTIONS)).preview.events.length;

  const slow = pool.compare(Buffer.from(calendar(...Array(2000).fill(neverMatches))), [], OPTIONS);
  const refused = assert.rejects(slow, { code: 'SCHEDULE_TOO_LARGE', message: /too long/ });
  assert.equal(await Promise.race([readSeason(), refused]), 4);
  await refused;
  assert.equal(await readSeason(), 4);
});
