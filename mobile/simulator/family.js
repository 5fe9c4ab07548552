import { randomUUID } from 'node:crypto';
import { PRESENCE_RENEWAL_MS } from '@family/common/limits';
import { MINUTE, SECOND } from '@family/common/time';
import { io } from 'socket.io-client';
import { updateMember } from '../../backend/src/models/members.js';
import { SERVER_ADDRESS } from './nativeModules.js';
import { Phone } from './phone.js';
import { Route } from './routes.js';
import { shippedApp } from './shippedApp.js';

const PASSWORD = 'a long password';
const TOKEN_REUSE_MS = 10 * MINUTE;

async function send(world, method, path, body, token) {
  const headers = { 'content-type': 'application/json' };
  if (token) headers.authorization = `Bearer ${token}`;
  const request = { method, headers, body: JSON.stringify(body) };
  const { status, text } = await world.wire.request(SERVER_ADDRESS + path, request);
  if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${text}`);
  return text && JSON.parse(text);
}

/** Someone at a desk, with a perfect network: they call the API directly. */
export async function signUp(world, displayName) {
  const account = { email: `${displayName}@example.com`, password: PASSWORD };
  let tokens = await send(world, 'POST', '/auth/signup', { ...account, displayName });
  let issuedAt = Date.now();
  async function accessToken() {
    if (Date.now() - issuedAt > TOKEN_REUSE_MS) {
      issuedAt = Date.now();
      tokens = await send(world, 'POST', '/auth/refresh', { refreshToken: tokens.refreshToken });
    }
    return tokens.accessToken;
  }
  return {
    account,
    accessToken,
    call: async (method, path, body) => send(world, method, path, body, await accessToken()),
  };
}

/** A guardian called Dana, a teen called Sam, and the places given. */
export async function createFamily(world, places) {
  const guardian = await signUp(world, 'Dana');
  const teen = await signUp(world, 'Sam');
  guardian.id = (await guardian.call('POST', '/families', { name: 'Home' })).member.id;
  const birthYear = new Date().getUTCFullYear() - 15;
  const { invite } = await guardian.call('POST', '/invites', { role: 'teen', birthYear });
  teen.id = (await teen.call('POST', '/invites/accept', { code: invite.code })).member.id;
  for (const place of places) await guardian.call('POST', '/places', place);
  return { guardian, teen };
}

/** A child with a link code. This world has no card processor, so consent is written straight in. */
export async function addChild(world, guardian) {
  const id = randomUUID();
  const birthYear = new Date().getUTCFullYear() - 8;
  await guardian.call('POST', '/members', { id, displayName: 'Mia', birthYear });
  await updateMember(world.db, id, { consentStatus: 'verified' });
  return { ...(await guardian.call('POST', `/members/${id}/link-codes`, {})), id };
}

/**
 * Signs `person` in on a new phone at `start`, says yes to the app's permission steps, and leaves
 * the app open. `setup` sets the phone's fields, and a `permission` given there is left as it is.
 */
export async function givePhone(world, person, { platform, start, seed, ...setup }) {
  const route = new Route(start);
  const phone = new Phone({
    platform,
    seed,
    route: route.positionAt,
    program: shippedApp(world.wire),
  });
  const unasked = { permission: 'undetermined', notificationPermission: 'undetermined' };
  Object.assign(phone, unasked, setup, { journeys: route });
  phone.open();
  const { app, onScreen } = phone.process;
  const [path, body] = person.account
    ? ['/auth/login', person.account]
    : ['/devices/link', { code: person.code }];
  const signIn = async () => {
    await app.saveCredentials(await app.api.post(path, { ...body, platform }));
    await onScreen();
    await (setup.permission ? app.runNotificationStep : app.runPermissionSteps)(() => true);
  };
  await world.finish(signIn());
  await world.run(20 * SECOND);
  return phone;
}

/** `viewer`'s map of `member`: what it is sent, and the presence that it reports. */
export async function openMap(world, viewer, member) {
  const map = { positions: [], alerts: [] };
  const socket = io(SERVER_ADDRESS, {
    agent: world.wire,
    transports: ['websocket'],
    forceNew: true,
    auth: (answer) =>
      viewer.accessToken().then(
        (token) => answer({ token }),
        () => answer({}),
      ),
  });
  socket.on('location:update', (position) => {
    if (position.memberId === member.id) map.positions.push({ ...position, heardAt: Date.now() });
  });
  socket.on('alert:new', (alert) => map.alerts.push({ ...alert, heardAt: Date.now() }));
  await world.runUntil(() => socket.connected, 5 * SECOND);

  let renewal;
  const report = () => socket.connected && socket.emit('presence:watching', member.id);
  return Object.assign(map, {
    watch() {
      clearInterval(renewal);
      renewal = setInterval(report, PRESENCE_RENEWAL_MS);
      report();
    },
    lookAway() {
      clearInterval(renewal);
      if (socket.connected) socket.emit('presence:idle', member.id);
    },
  });
}

export function storedPoints(world, member) {
  return world.db
    .selectFrom('locationPoints')
    .selectAll()
    .where('memberId', '=', member.id)
    .orderBy('recordedAt')
    .execute();
}
