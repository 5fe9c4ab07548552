import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/common/time';
import { createClient, createClock, PASSWORD, startBackend } from '../support/index.js';

// At this scale one address has 2 wrong passwords, and a group of addresses has 10.
const env = { RATE_LIMIT_SCALE: '0.1', TRUST_PROXY: '127.0.0.1' };
const clock = createClock({ frozenAt: Date.now() });
const backend = await startBackend({ jobs: false, env, clock });
after(() => backend.close());

const NEW_PASSWORD = 'another one';
let addresses = 0;
const newAddress = () => `192.0.2.${++addresses}`;
const postFrom = (address, path, body) =>
  createClient(backend).request('POST', path, body, { 'x-forwarded-for': address });

async function signUpAtHome() {
  const [home, email] = [newAddress(), `${randomUUID()}@example.com`];
  const account = { email, password: PASSWORD, displayName: 'Dana' };
  const { body } = await postFrom(home, '/auth/signup', account);
  return createClient(backend, { ...body, email, home });
}

const signIn = ({ email }, password, address = newAddress()) =>
  postFrom(address, '/auth/login', { email, password });
const recover = ({ email }, recoveryCode, { address = newAddress(), ...rest } = {}) =>
  postFrom(address, '/auth/recover', { email, recoveryCode, newPassword: NEW_PASSWORD, ...rest });
const makeCode = async (person, password = PASSWORD) =>
  (await person.post('/auth/recovery-code', { password })).recoveryCode;

async function statusesOf(times, call) {
  const statuses = [];
  while (statuses.length < times) statuses.push((await call()).status);
  return statuses;
}

test('a guesser is stopped, while the owner signs in elsewhere and changes the password', async () => {
  const dana = await signUpAtHome();
  const guesser = newAddress();
  assert.deepEqual(await statusesOf(3, () => signIn(dana, 'a guess', guesser)), [401, 401, 429]);
  assert.equal((await signIn(dana, PASSWORD, guesser)).status, 429);

  assert.equal((await signIn(dana, PASSWORD)).status, 200);
  await dana.post('/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
});

test('guesses from many addresses are bounded, and the owner still gets in', async () => {
  const dana = await signUpAtHome();
  const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(dana, 'a guess')));
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  assert.equal((await signIn(dana, PASSWORD)).status, 429);

  assert.equal((await signIn(dana, PASSWORD, dana.home)).status, 200);
  const work = newAddress();
  await postFrom(work, '/auth/refresh', { refreshToken: dana.refreshToken });
  assert.equal((await signIn(dana, PASSWORD, work)).status, 200);
  assert.equal((await recover(dana, await makeCode(dana))).status, 200);
});

test('guessers who keep on from many addresses do not keep the owner from a new one', async () => {
  const dana = await signUpAtHome();
  const guessers = Array.from({ length: 9 }, newAddress);
  const guessAll = () => Promise.all(guessers.map((address) => signIn(dana, 'a guess', address)));
  await Promise.all([guessAll(), guessAll()]);
  clock.advance(5 * MINUTE);
  const refusal = (await guessAll()).find(({ status }) => status === 429);
  assert.match(refusal.body.error, /limit of 10 wrong passwords/);

  assert.equal((await signIn(dana, PASSWORD)).status, 200);
});

test("at a guesser's own address the owner waits for one try, or recovers at once", async () => {
  const dana = await signUpAtHome();
  const guessAtHome = () => statusesOf(25, () => signIn(dana, 'a guess', dana.home));
  await guessAtHome();
  const { headers } = await signIn(dana, PASSWORD, dana.home);
  assert.equal(headers.get('retry-after'), '300');
  clock.advance(5 * MINUTE);
  assert.equal((await signIn(dana, PASSWORD, dana.home)).status, 200);

  assert.deepEqual((await guessAtHome()).slice(0, 2), [401, 429]);
  assert.equal((await recover(dana, await makeCode(dana), { address: dana.home })).status, 200);
});

test("the IPv6 addresses of one home share one address's tries", async () => {
  const dana = await signUpAtHome();
  const home = ['2001:db8::1', '2001:db8:0:ff::2', '2001:db8:0:1:a:b:c:d'];
  assert.deepEqual(await statusesOf(3, () => signIn(dana, 'a guess', home.pop())), [401, 401, 429]);
  assert.equal((await signIn(dana, PASSWORD, '2001:db8:0:100::1')).status, 200);
});

test('guessing on a stolen phone does not stop the owner from signing it out', async () => {
  const dana = await signUpAtHome();
  const stolen = createClient(backend, (await signIn(dana, PASSWORD)).body);
  const guess = () => stolen.request('POST', '/auth/recovery-code', { password: 'a guess' });
  assert.deepEqual(await statusesOf(3, guess), [403, 403, 429]);

  await dana.post('/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  assert.deepEqual(await stolen.refusal('GET', '/me'), [401, 'DEVICE_REMOVED']);
});

test('a password change that is sent again succeeds, and does nothing more', async () => {
  const dana = await signUpAtHome();
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  await dana.post('/auth/password', change);
  const laptop = createClient(backend, (await signIn(dana, NEW_PASSWORD)).body);

  await dana.post('/auth/password', change);
  await laptop.get('/me');
  for (const other of [{ currentPassword: 'a guess' }, { newPassword: 'a third one' }]) {
    assert.deepEqual(await dana.refusal('POST', '/auth/password', { ...change, ...other }), [
      403,
      'WRONG_PASSWORD',
    ]);
  }
});

test('a recovery code is stored hashed, works once as copied, and signs other devices out', async () => {
  const dana = await signUpAtHome();
  const code = await makeCode(dana);
  assert.equal((await dana.get('/me')).account.hasRecoveryCode, true);
  const stored = JSON.stringify(await backend.db.selectFrom('accounts').selectAll().execute());
  assert.doesNotMatch(stored, new RegExp(code.replaceAll('-', '-?'), 'i'));

  const copied = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
  const id = randomUUID();
  const [lost, kept] = [await recover(dana, copied, { id }), await recover(dana, copied, { id })];
  assert.equal(kept.body.refreshToken, lost.body.refreshToken);
  assert.equal((await createClient(backend, kept.body).get('/me')).account.hasRecoveryCode, false);
  assert.deepEqual(await dana.refusal('GET', '/me'), [401, 'DEVICE_REMOVED']);
  assert.equal((await signIn(dana, PASSWORD)).status, 401);
  assert.equal((await recover(dana, code, { newPassword: 'a third one' })).status, 403);
  assert.equal((await signIn(dana, NEW_PASSWORD)).status, 200);
});

test('of two people who race with one recovery code, one gets in', async () => {
  const dana = await signUpAtHome();
  const code = await makeCode(dana);
  const replies = await Promise.all(
    ['the first one', 'the second one'].map((newPassword) => recover(dana, code, { newPassword })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403]);
});

test('a new code or a new password cancels the old code', async () => {
  const dana = await signUpAtHome();
  const [first, second] = [await makeCode(dana), await makeCode(dana)];
  assert.equal((await recover(dana, first)).body.code, 'WRONG_RECOVERY_CODE');
  await dana.post('/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  assert.equal((await recover(dana, second)).body.code, 'WRONG_RECOVERY_CODE');
});

test('wrong codes count as wrong passwords, and do not show who has an account', async () => {
  const dana = await signUpAtHome();
  for (const person of [dana, { email: 'nobody@example.com' }]) {
    const address = newAddress();
    assert.deepEqual(await statusesOf(2, () => recover(person, '-', { address })), [403, 403]);
    assert.equal((await signIn(person, PASSWORD, address)).status, 429);
  }
});
