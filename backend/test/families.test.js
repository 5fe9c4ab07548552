import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '@family/common/time';
import {
  createClient,
  createGuardian,
  invite,
  PASSWORD,
  signInAgain,
  signUp,
  startBackend,
} from './support/index.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());

const guardianInvite = async (guardian) =>
  (await guardian.post('/invites', { role: 'guardian' })).invite;
const accept = (person, { code }) => person.refusal('POST', '/invites/accept', { code });
const namesSeenBy = async (member) =>
  (await member.get('/members')).members.map(({ displayName }) => displayName);

test('a double tap on Create Family makes one family', async () => {
  const dana = await signUp(backend);
  const replies = await Promise.all(
    [1, 2, 3].map(() => dana.refusal('POST', '/families', { name: ' Home ' })),
  );
  assert.deepEqual(replies.map(([status]) => status).sort(), [200, 409, 409]);
  const { family, member } = await dana.get('/me');
  assert.deepEqual([family.name, member.role], ['Home', 'guardian']);
});

test('joining works on the sockets and devices that were already signed in', async () => {
  const dana = await createGuardian(backend);
  const lee = await signUp(backend, 'Lee');
  const laptop = await signInAgain(backend, lee);
  const socket = await laptop.connect();
  await lee.post('/invites/accept', await guardianInvite(dana));

  await socket.next('family:changed');
  await dana.checkIn([{ lat: 47, lng: 9 }]);
  assert.equal((await socket.next('location:update')).memberId, dana.id);
  assert.deepEqual(await namesSeenBy(laptop), ['Dana', 'Lee']);
  assert.deepEqual(
    (await dana.get('/alerts')).alerts.map(({ title }) => title),
    ['Lee joined your family'],
  );
});

test('an invite admits one of the people who race for it', async () => {
  const dana = await createGuardian(backend);
  const link = await guardianInvite(dana);
  const people = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(backend)));
  const replies = await Promise.all(people.map((person) => accept(person, link)));
  assert.deepEqual(
    replies.filter(([status]) => status !== 200),
    Array(4).fill([410, 'CODE_USED']),
  );
  assert.equal((await namesSeenBy(dana)).length, 2);
});

test('an invite is stored hashed, can be revoked, and lasts 72 hours', async () => {
  const dana = await createGuardian(backend);
  const [revoked, stale] = [await guardianInvite(dana), await guardianInvite(dana)];
  assert.equal(stale.url, `${backend.url}/app/join/${stale.code}`);
  assert.ok(
    !JSON.stringify(await backend.db.selectFrom('invites').selectAll().execute()).includes(
      stale.code,
    ),
  );

  await dana.delete(`/invites/${revoked.id}`);
  assert.deepEqual(
    (await dana.get('/invites')).invites.map(({ id }) => id),
    [stale.id],
  );
  const lee = await signUp(backend);
  assert.deepEqual(await accept(lee, revoked), [410, 'CODE_REVOKED']);
  assert.deepEqual(await accept(lee, { code: 'nonsense' }), [404, 'CODE_UNKNOWN']);
  backend.clock.advance(71 * HOUR);
  assert.equal(
    (await createClient(backend).post('/invites/preview', stale)).invite.familyName,
    'Home',
  );
  backend.clock.advance(HOUR);
  assert.deepEqual(await accept(lee, stale), [410, 'CODE_EXPIRED']);
});

test('an invite is not used up by someone who cannot take it', async () => {
  const link = await guardianInvite(await createGuardian(backend));
  assert.deepEqual(await accept(await createGuardian(backend), link), [409, 'ALREADY_IN_FAMILY']);
  await (await signUp(backend)).post('/invites/accept', link);
});

test('a teen invite refuses a child, and asks in the year they turn 13', async () => {
  const dana = await createGuardian(backend);
  const year = new Date(backend.clock.now()).getUTCFullYear();
  const codeFor = async (age, hasTurned13) =>
    (
      await dana.refusal('POST', '/invites', { role: 'teen', birthYear: year - age, hasTurned13 })
    )[1];
  assert.deepEqual(
    [
      await codeFor(12, true),
      await codeFor(13),
      await codeFor(13, false),
      await codeFor(13, true),
      await codeFor(14),
    ],
    ['TOO_YOUNG', 'TOO_YOUNG', 'TOO_YOUNG', undefined, undefined],
  );
});

test('a family has at most 30 members', async () => {
  const dana = await createGuardian(backend);
  const joins = await Promise.allSettled(
    Array.from({ length: 31 }, () => invite(backend, dana, 'teen', 'Sam')),
  );
  assert.deepEqual(
    joins.filter(({ reason }) => reason).map(({ reason }) => /FAMILY_FULL/.test(reason.message)),
    [true, true],
  );
  assert.equal((await dana.get('/visibility')).viewers.length, 29);
});

test('a guardian removes a teen or a later guardian, and never an earlier one', async () => {
  const dana = await createGuardian(backend);
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const leesInvite = await guardianInvite(lee);
  assert.deepEqual(await lee.refusal('DELETE', `/members/${dana.id}`), [403, 'FORBIDDEN']);

  const socket = await sam.connect();
  await lee.delete(`/members/${sam.id}`);
  await dana.delete(`/members/${lee.id}`);
  await socket.next('family:changed');
  assert.deepEqual(await namesSeenBy(dana), ['Dana']);
  assert.deepEqual(await sam.refusal('POST', '/check-ins', { points: [] }), [403, 'NO_FAMILY']);
  assert.deepEqual(await accept(lee, leesInvite), [404, 'CODE_UNKNOWN']);

  await dana.checkIn([{ lat: 47, lng: 9 }]);
  await sam.post('/auth/logout');
  await socket.next('device:removed');
  assert.deepEqual(socket.received('location:update'), []);
});

test('the last guardian cannot leave others behind, even when two leave at once', async () => {
  const dana = await createGuardian(backend);
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const replies = await Promise.all(
    [dana, lee].map((guardian) => guardian.refusal('DELETE', `/members/${guardian.id}`)),
  );
  assert.deepEqual(replies.sort(), [
    [200, undefined],
    [409, 'LAST_GUARDIAN'],
  ]);
  assert.equal((await namesSeenBy(sam)).length, 2);
});

test("the last guardian's account takes the family with it, once they confirm", async () => {
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  await sam.checkIn([{ lat: 47, lng: 9 }]);
  assert.deepEqual(
    await dana.refusal('DELETE', '/account', { password: 'a guess', deleteFamily: true }),
    [403, 'WRONG_PASSWORD'],
  );
  assert.deepEqual(await dana.refusal('DELETE', '/account', { password: PASSWORD }), [
    409,
    'FAMILY_GOES_TOO',
  ]);
  await dana.get('/members');

  await dana.delete('/account', { password: PASSWORD, deleteFamily: true });
  assert.equal((await sam.get('/me')).family, null);
  await assert.rejects(signInAgain(backend, dana), /WRONG_CREDENTIALS/);
  assert.deepEqual(
    await backend.db
      .selectFrom('locationPoints')
      .selectAll()
      .where('memberId', '=', sam.id)
      .execute(),
    [],
  );
});
