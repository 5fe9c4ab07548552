import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR } from '@family/common/time';
import {
  createCarpool,
  createClient,
  createGuardian,
  PASSWORD,
  signUp,
  startBackend,
} from '../support/index.js';

const env = { OPERATOR_NAME: 'Example Operator', OPERATOR_EMAIL: 'operator@example.com' };
const backend = await startBackend({ jobs: false, env });
after(() => backend.close());
const stranger = createClient(backend);

/** Closes sign-ups for the rest of test `t`, once its first people exist. */
function needInvites(t) {
  backend.ctx.settings.signUps = 'invite';
  t.after(() => (backend.ctx.settings.signUps = 'open'));
}

const newAccount = (extras) => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  displayName: 'Lee',
  ...extras,
});
const signUpWith = async (account) =>
  createClient(backend, await stranger.post('/auth/signup', account));
const refusedSignUp = (account) => stranger.refusal('POST', '/auth/signup', account);
const inviteFrom = async (guardian, extras) =>
  (await guardian.post('/invites', { role: 'guardian', ...extras })).invite;
const preview = async (person, { code }) =>
  (await person.post('/invites/preview', { code })).invite;

test('a server tells anyone who may join it, and who runs it', async () => {
  assert.deepEqual(await stranger.get('/server'), {
    signUps: 'open',
    operator: { name: 'Example Operator', email: 'operator@example.com', phone: null },
  });
});

test('where an invite is needed, no missing or dead one admits a sign-up', async (t) => {
  const dana = await createGuardian(backend);
  const expired = await inviteFrom(dana);
  backend.clock.advance(72 * HOUR);
  const [revoked, used] = [await inviteFrom(dana), await inviteFrom(dana)];
  await dana.delete(`/invites/${revoked.id}`);
  await (await signUp(backend)).post('/invites/accept', used);
  needInvites(t);

  for (const inviteCode of [undefined, '', 'nonsense', expired.code, revoked.code, used.code]) {
    const account = newAccount({ inviteCode, email: dana.email });
    assert.deepEqual(await refusedSignUp(account), [403, 'INVITE_REQUIRED']);
  }
});

test('an invite admits one sign-up, and only that account can accept it', async (t) => {
  const [dana, earlier] = [await createGuardian(backend), await signUp(backend)];
  const { code } = await inviteFrom(dana);
  needInvites(t);
  const taken = newAccount({ inviteCode: code, email: dana.email });
  assert.deepEqual(await refusedSignUp(taken), [409, 'EMAIL_TAKEN']);

  const replies = await Promise.all(
    [1, 2, 3].map(() => stranger.request('POST', '/auth/signup', newAccount({ inviteCode: code }))),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403, 403]);
  assert.equal((await preview(stranger, { code })).admitsSignUp, false);
  for (const path of ['/invites/preview', '/invites/accept']) {
    assert.deepEqual(await earlier.refusal('POST', path, { code }), [410, 'CODE_USED']);
  }
  const lee = createClient(backend, replies.find(({ status }) => status === 200).body);
  assert.equal((await lee.post('/invites/accept', { code })).member.familyId, dana.familyId);
});

test("a carpool's invite admits a sign-up, whose new family then joins, once", async (t) => {
  const dana = await createGuardian(backend);
  const carpool = await createCarpool([dana]);
  const { invite } = await dana.post(`/carpools/${carpool.id}/invites`);
  needInvites(t);
  const omar = await signUpWith(newAccount({ inviteCode: invite.code }));
  await omar.post('/families', { name: 'Next door' });
  assert.equal((await preview(omar, invite)).carpoolId, null);

  for (let time = 0; time < 2; time++) {
    assert.equal((await omar.post('/invites/accept', invite)).carpool.id, carpool.id);
  }
  const { joined, carpoolId } = await preview(omar, invite);
  assert.deepEqual([joined, carpoolId], [true, carpool.id]);
});

test('a resent sign-up gives the same sign-in, and keeps a corrected name', async (t) => {
  const { code } = await inviteFrom(await createGuardian(backend));
  needInvites(t);
  const account = newAccount({ id: randomUUID(), inviteCode: code, displayName: 'Lea' });
  const lost = await signUpWith(account);
  const lee = await signUpWith({ ...account, displayName: 'Lee' });
  assert.equal(lee.refreshToken, lost.refreshToken);
  assert.equal((await lee.get('/me')).account.displayName, 'Lee');
  assert.deepEqual(await refusedSignUp({ ...account, password: 'not the one' }), [
    409,
    'EMAIL_TAKEN',
  ]);
});

test('a resent family is one family, under the corrected name', async () => {
  const [dana, id] = [await signUp(backend), randomUUID()];
  const lost = await Promise.all([1, 2].map(() => dana.post('/families', { id, name: 'Hoem' })));
  assert.deepEqual(lost[0], lost[1]);
  await dana.post('/families', { id, name: 'Home' });
  assert.deepEqual((await dana.get('/me')).family, { ...lost[0].family, name: 'Home' });

  const { family } = await (await signUp(backend)).post('/families', { id, name: 'Another' });
  assert.notEqual(family.id, lost[0].family.id);
});

test('a resent invite is the same link, unless that was revoked meanwhile', async () => {
  const [dana, id] = [await createGuardian(backend), randomUUID()];
  const [lost, kept] = await Promise.all([1, 2].map(() => inviteFrom(dana, { id })));
  assert.deepEqual(kept, lost);
  assert.equal((await dana.get('/invites')).invites.length, 1);

  await dana.delete(`/invites/${lost.id}`);
  await (await signUp(backend)).post('/invites/accept', await inviteFrom(dana, { id }));
});

test('a member can reopen or resend their own link, but not come back with it', async () => {
  const dana = await createGuardian(backend);
  const [link, lee] = [await inviteFrom(dana), await signUp(backend, 'Lee')];
  const [lost, kept] = await Promise.all([1, 2].map(() => lee.post('/invites/accept', link)));
  assert.deepEqual(kept, lost);
  assert.equal((await preview(lee, link)).joined, true);
  assert.equal((await dana.get('/alerts')).alerts.length, 1);

  await dana.delete(`/members/${kept.member.id}`);
  for (const path of ['/invites/preview', '/invites/accept']) {
    assert.deepEqual(await lee.refusal('POST', path, link), [410, 'CODE_USED']);
  }
});

test('a used link outlives the guardian who made it, and an unused one does not', async () => {
  const dana = await createGuardian(backend);
  const [used, unused] = [await inviteFrom(dana), await inviteFrom(dana)];
  const lee = await signUp(backend, 'Lee');
  await lee.post('/invites/accept', used);
  await dana.delete(`/members/${dana.id}`);
  assert.equal((await preview(lee, used)).joined, true);

  const omar = await signUp(backend, 'Omar');
  assert.deepEqual(await omar.refusal('POST', '/invites/accept', used), [410, 'CODE_USED']);
  assert.deepEqual(await omar.refusal('POST', '/invites/accept', unused), [404, 'CODE_UNKNOWN']);
});

test('a teen invite refuses an adult, and a year still to come', async () => {
  const dana = await createGuardian(backend);
  const year = new Date(backend.clock.now()).getUTCFullYear();
  const codeFor = async (birthYear) =>
    (await dana.refusal('POST', '/invites', { role: 'teen', birthYear }))[1];
  assert.deepEqual(await Promise.all([1950, year - 19, year - 18, year + 1].map(codeFor)), [
    'TOO_OLD',
    'TOO_OLD',
    undefined,
    'INVALID_INPUT',
  ]);
});
