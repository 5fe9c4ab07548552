import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/common/time';
import {
  addPendingChild,
  createClient,
  createGuardian,
  giveConsent,
  invite,
  startBackend,
} from '../support/index.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());

const USED = [410, 'CODE_USED'];
const device = createClient(backend);

async function withCode() {
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);
  const consent = await giveConsent(guardian, child);
  const { id, code } = await guardian.post(`/members/${child.id}/link-codes`);
  return {
    guardian,
    child,
    consent,
    id,
    request: { code, platform: 'ios', requestId: randomUUID() },
  };
}

test('a resend finishes the link on the same device, and any other device is refused', async () => {
  const { guardian, child, request } = await withCode();
  await Promise.all([1, 2, 3].map(() => device.post('/devices/link', request)));
  for (const requestId of [undefined, randomUUID()]) {
    assert.deepEqual(
      await device.refusal('POST', '/devices/link', { ...request, requestId }),
      USED,
    );
  }
  const stored = await backend.db.selectFrom('deviceLinkCodes').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(request.requestId));

  const { deviceToken } = await device.post('/devices/link', request);
  assert.equal((await createClient(backend, { deviceToken }).get('/me')).member.id, child.id);
  assert.equal((await guardian.get(`/members/${child.id}/data`)).counts.devices, 1);
});

const ENDINGS = {
  'the device has made a call': ({ phone }) => phone.get('/members'),
  'the device has checked in': ({ phone }) => phone.checkIn(),
  'the device has opened a socket': ({ deviceToken }) => device.connect({ token: deviceToken }),
  'the code has expired': () => backend.clock.advance(15 * MINUTE),
  'a newer code was made': ({ guardian, child }) =>
    guardian.post(`/members/${child.id}/link-codes`),
  'consent was withdrawn': ({ guardian, consent }) =>
    guardian.post(`/consents/${consent.id}/withdraw`),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a resend is refused once ${ending}`, async () => {
    const scene = await withCode();
    const { deviceToken } = await device.post('/devices/link', scene.request);
    await end({ ...scene, deviceToken, phone: createClient(backend, { deviceToken }) });
    assert.deepEqual(await device.refusal('POST', '/devices/link', scene.request), USED);
  });
}

test('each guardian can tell whose code stands, and never learns the code', async () => {
  const { guardian, child, consent, id } = await withCode();
  const second = await invite(backend, guardian, 'guardian', 'Sam');
  const look = () => second.get(`/members/${child.id}/link`);
  assert.deepEqual(await look(), {
    consentStatus: 'verified',
    deviceId: null,
    code: { id, createdByMemberId: guardian.id, usable: true },
  });

  const newer = await second.post(`/members/${child.id}/link-codes`);
  backend.clock.advance(15 * MINUTE);
  assert.deepEqual((await look()).code, {
    id: newer.id,
    createdByMemberId: second.id,
    usable: false,
  });
  await guardian.post(`/consents/${consent.id}/withdraw`);
  assert.deepEqual(await look(), { consentStatus: 'pending', deviceId: null, code: null });
});
