import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertAll } from '../../src/models/inserts.js';
import {
  addLinkedChild,
  createClient,
  createGuardian,
  invite,
  PASSWORD,
  startBackend,
} from '../support/index.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());

async function createFamily() {
  const dana = await createGuardian(backend);
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const kim = await invite(backend, dana, 'teen', 'Kim');
  return { dana, lee, sam, kim };
}

const inboxOf = async (person) => (await person.get('/alerts')).alerts;
const toldOfLeaving = async (person) =>
  (await inboxOf(person))
    .filter(({ data }) => data.type === 'member:left')
    .map(({ title }) => title)
    .sort();
const reasonGiven = async (person) => (await person.get('/me')).account.removalReason;

test('guardians hear who left or was removed, and the removed person learns why', async () => {
  const { dana, lee, sam, kim } = await createFamily();
  await sam.delete(`/members/${sam.id}`);
  assert.deepEqual(await toldOfLeaving(kim), []);
  await dana.delete(`/members/${kim.id}`);

  assert.deepEqual(await toldOfLeaving(dana), ['Sam left your family']);
  assert.deepEqual(await toldOfLeaving(lee), [
    'Kim was removed from your family',
    'Sam left your family',
  ]);
  assert.deepEqual([await reasonGiven(sam), await reasonGiven(kim)], [null, 'removed']);
  await kim.post('/families', { name: 'Elsewhere' });
  assert.equal(await reasonGiven(kim), null);
});

test("a removed guardian's invite and setup code let nobody in", async () => {
  const { dana, lee } = await createFamily();
  const mia = await addLinkedChild(backend, dana, 'Mia');
  const { invite } = await lee.post('/invites', { role: 'guardian' });
  const { code } = await lee.post(`/members/${mia.id}/link-codes`);
  await dana.delete(`/members/${lee.id}`);

  assert.deepEqual(await lee.refusal('POST', '/invites/accept', invite), [404, 'CODE_UNKNOWN']);
  assert.deepEqual(await createClient(backend).refusal('POST', '/devices/link', { code }), [
    410,
    'CODE_REVOKED',
  ]);
});

test('no alert names a deleted child or account, not even one from when they left', async () => {
  const { dana, lee, sam, kim } = await createFamily();
  const mia = await addLinkedChild(backend, dana, 'Mia');
  await sam.delete(`/members/${sam.id}`);
  for (const teen of [sam, kim]) await teen.delete('/account', { password: PASSWORD });
  await dana.delete(`/members/${mia.id}`, { confirmName: 'Mia' });

  assert.deepEqual(await toldOfLeaving(lee), [
    "A child's profile was deleted",
    "A teen's account was deleted",
  ]);
  assert.doesNotMatch(JSON.stringify([await inboxOf(lee), await inboxOf(dana)]), /Sam|Kim|Mia/);
});

test("the last guardian's warning names who is put out, and they learn why", async () => {
  const { dana, lee, sam } = await createFamily();
  const mia = await addLinkedChild(backend, dana, 'Mia');
  await lee.delete(`/members/${lee.id}`);
  const { body } = await dana.request('DELETE', '/account', { password: PASSWORD });
  assert.match(body.error, /All data about Mia will be erased\. Sam and Kim will be put out/);
  await mia.get('/me');

  await dana.delete('/account', { password: PASSWORD, deleteFamily: true });
  assert.equal(await reasonGiven(sam), 'familyDeleted');
});

test('a member whose history takes several steps to erase is announced once', async () => {
  const { dana, sam } = await createFamily();
  const alert = { memberId: sam.id, title: '', body: '', data: '{}', at: backend.clock.now() };
  const alerts = Array.from({ length: 2500 }, (_, index) => ({ ...alert, id: `old ${index}` }));
  await insertAll(backend.db, 'alerts', alerts);
  await sam.delete(`/members/${sam.id}`);

  assert.equal(await dana.sees(sam), undefined);
  assert.deepEqual(await toldOfLeaving(dana), ['Sam left your family']);
});
