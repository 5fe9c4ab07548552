import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { preparedInsert } from '../src/models/prepared.js';
import { findValue } from '../src/models/serverValues.js';
import { backendFor, postgresUrl } from './support/index.js';

test('a prepared insert refuses rows with a column too many or too few', async (t) => {
  const { db } = await backendFor(t, { jobs: false });
  const insert = preparedInsert('serverValues', ['name', 'value']);
  const good = { value: 'one', name: 'first' };
  for (const bad of [
    { name: 'a', value: 'b', added: 1 },
    { name: 'a' },
    { name: 'a', valeu: 'b' },
  ]) {
    await assert.rejects(insert(db, [good, bad]), /serverValues needs exactly name,value/);
  }
  assert.equal(await findValue(db, 'first'), undefined);

  await insert(db, [good]);
  assert.equal(await findValue(db, 'first'), 'one');
});

test('PostgreSQL compiles no query to machine code', { skip: !postgresUrl }, async (t) => {
  const { db } = await backendFor(t, { jobs: false });
  assert.deepEqual((await sql`show jit`.execute(db)).rows, [{ jit: 'off' }]);
});
