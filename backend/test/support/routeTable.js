import { randomUUID } from 'node:crypto';
import { DAY, HOUR, toIso } from '@family/common/time';
import { SCHOOL } from './fullFamily.js';
import { PASSWORD } from './people.js';

/**
 * Who tries each route, in this order. `stranger` is a guardian of another family, and `partner`
 * one whose family shares the carpool. The last three are the family that owns every id.
 */
export const CALLERS = [
  'signedOut',
  'noFamily',
  'stranger',
  'partner',
  'child',
  'teen',
  'guardian',
];

const ANYONE = '200 200 200 200 200 200 200';
const SIGNED_IN = '401 200 200 200 200 200 200';
const ACCOUNTS = '401 200 200 200 403 200 200';
const MEMBERS = '401 403 200 200 200 200 200';
const GUARDIANS = '401 403 200 200 403 403 200';
const OWN_GUARDIAN = '401 403 404 404 403 403 200';
const PARTICIPANTS = '401 403 404 200 200 200 200';
const ORGANIZER_OR_DRIVER = '401 403 404 403 403 403 200';
const everyone = (status) => Array(CALLERS.length).fill(status).join(' ');

const tomorrow = (hours) => toIso(Date.now() + DAY + hours * HOUR);
const child = (f) => ({ ids: [f.child.id] });
const carpool = (f) => ({ ids: [f.carpool.id] });
const consent = (f) => ({ ids: [f.consent.id] });
const leg = (f) => ({ ids: [f.leg.id] });
const sending =
  (body, target = () => ({})) =>
  (f) => ({ ...target(f), body });
const PLACE = { name: 'Park', ...SCHOOL, radiusM: 200 };
const CARPOOL = { name: 'Otters', kind: 'season', timeZone: 'UTC' };
const WINDOW = { direction: 'to', windowStart: tomorrow(0), windowEnd: tomorrow(1) };
const EVENT = { title: 'Game', location: 'Pool', start: tomorrow(0), end: tomorrow(1) };

/** For each route: the status that each caller gets, and `(family) => { ids, query, body }`. */
export const ROUTES = {
  'GET /health': [ANYONE],
  'GET /privacy': [ANYONE],
  'GET /consent-return/:id': [ANYONE, consent],
  'POST /webhooks/stripe': [everyone(400), sending({ type: 'checkout.session.completed' })],

  'POST /auth/signup': [
    ANYONE,
    () => ({
      body: { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Kit' },
    }),
  ],
  'POST /auth/login': [ANYONE, (f) => ({ body: { email: f.teen.email, password: PASSWORD } })],
  'POST /auth/refresh': [ANYONE, (f) => ({ body: { refreshToken: f.teen.refreshToken } })],
  'POST /auth/logout': [ACCOUNTS],
  'POST /auth/password': [ACCOUNTS, sending({ currentPassword: PASSWORD, newPassword: PASSWORD })],
  'GET /me': [SIGNED_IN],
  'DELETE /account': [ACCOUNTS, sending({ password: PASSWORD, deleteFamily: true })],
  'POST /families': ['401 200 409 409 403 409 409', sending({ name: 'Home' })],

  'POST /invites': [GUARDIANS, sending({ role: 'teen', birthYear: 2001, hasTurned13: true })],
  'GET /invites': [GUARDIANS],
  'DELETE /invites/:id': [OWN_GUARDIAN, (f) => ({ ids: [f.openInvite.id] })],
  'POST /invites/preview': [ANYONE, (f) => ({ body: { code: f.openInvite.code } })],
  'POST /invites/accept': [
    '401 200 410 410 403 410 410',
    (f) => ({ body: { code: f.openInvite.code } }),
  ],

  'GET /members': [MEMBERS],
  'POST /members': [
    GUARDIANS,
    () => ({
      body: { id: randomUUID(), displayName: 'Zed', birthYear: new Date().getFullYear() - 5 },
    }),
  ],
  'PUT /members/:id': [OWN_GUARDIAN, sending({ displayName: 'Zed', birthYear: 2020 }, child)],
  'DELETE /members/:id': [OWN_GUARDIAN, sending({ confirmName: 'Mia' }, child)],
  'PUT /members/:id/pause': [OWN_GUARDIAN, sending({ paused: true }, child)],
  'GET /members/:id/place-events': ['401 403 404 404 403 200 200', (f) => ({ ids: [f.teen.id] })],
  'GET /members/:id/data': [OWN_GUARDIAN, (f) => ({ ...child(f), query: { timeZone: 'UTC' } })],
  'GET /members/:id/history': [
    OWN_GUARDIAN,
    (f) => ({ ...child(f), query: { from: tomorrow(-48), until: tomorrow(0) } }),
  ],
  'GET /members/:id/export': [OWN_GUARDIAN, child],
  'GET /members/:id/consent': [OWN_GUARDIAN, child],
  'POST /members/:id/link-codes': [OWN_GUARDIAN, child],
  'POST /devices/link': [
    everyone(404),
    (f) => ({ body: { code: f.openInvite.code, platform: 'ios' } }),
  ],
  'POST /devices/current/share': ['401 403 200 200 403 200 200'],

  'POST /consents': [
    OWN_GUARDIAN,
    (f) => ({ body: { childMemberId: f.child.id, noticeAccepted: true } }),
  ],
  'GET /consents': [GUARDIANS],
  'GET /consents/:id': [OWN_GUARDIAN, consent],
  'POST /consents/:id/return': [OWN_GUARDIAN, consent],
  'POST /consents/:id/withdraw': [OWN_GUARDIAN, consent],

  'POST /check-ins': [
    MEMBERS,
    sending({
      points: [{ ...SCHOOL, accuracyM: 5, batteryPct: 50, recordedAt: tomorrow(-24) }],
      sentAt: tomorrow(-24),
      ackAlertIds: [],
      batteryPct: 5,
      placesVersion: 0,
    }),
  ],
  'GET /alerts': [MEMBERS, () => ({ query: { limit: 100 } })],
  'POST /alerts/ack': [MEMBERS, sending({ ids: [randomUUID()] })],
  'GET /visibility': ['401 403 404 404 200 403 200', (f) => ({ query: { memberId: f.child.id } })],
  'PUT /visibility/:viewerMemberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.teen.id], body: { memberId: f.child.id, live: false, places: true } }),
  ],

  'GET /places': [MEMBERS],
  'POST /places': [
    GUARDIANS,
    (f) => ({
      body: { ...PLACE, alerts: [{ subjectMemberId: f.teen.id, onArrive: true, onLeave: false }] },
    }),
  ],
  'PUT /places/:id': [OWN_GUARDIAN, (f) => ({ ids: [f.place.id], body: PLACE })],
  'DELETE /places/:id': [OWN_GUARDIAN, (f) => ({ ids: [f.place.id] })],
  'GET /eta': [SIGNED_IN, () => ({ query: { from: '47.123456,9.654321', to: '47.2,9.6' } })],
  'GET /geocode': [SIGNED_IN, () => ({ query: { q: 'Elm Street 12' } })],
  'GET /streets': [SIGNED_IN],
  'GET /streets/:z/:x/:y': ['401 404 404 404 404 404 404', () => ({ ids: [14, 8625, 5753] })],

  'POST /pickups': [
    '401 403 404 404 403 200 200',
    (f) => ({ body: { riderMemberId: f.child.id, placeId: f.place.id } }),
  ],
  'GET /pickups': [MEMBERS],
  'GET /pickups/:id': ['401 403 404 404 200 404 200', (f) => ({ ids: [f.pickup.id] })],
  'POST /pickups/:id/cancel': ['401 403 404 404 403 404 200', (f) => ({ ids: [f.pickup.id] })],

  'GET /carpools': [MEMBERS],
  'POST /carpools': [
    '401 403 404 404 403 403 200',
    (f) => ({ body: { ...CARPOOL, destinationPlaceId: f.place.id } }),
  ],
  'GET /carpools/:id': [
    PARTICIPANTS,
    (f) => ({ ...carpool(f), query: { endingAfter: tomorrow(-36) } }),
  ],
  'PUT /carpools/:id': [ORGANIZER_OR_DRIVER, sending(CARPOOL, carpool)],
  'POST /carpools/:id/invites': [ORGANIZER_OR_DRIVER, carpool],
  'DELETE /carpools/:id/families/:familyId': [
    ORGANIZER_OR_DRIVER,
    (f) => ({ ids: [f.carpool.id, f.guardian.familyId] }),
  ],
  'PUT /carpools/:id/riders/:memberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.carpool.id, f.child.id], body: { shareName: true } }),
  ],
  'DELETE /carpools/:id/riders/:memberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.carpool.id, f.child.id] }),
  ],
  'POST /carpools/:id/legs': [ORGANIZER_OR_DRIVER, sending(WINDOW, carpool)],
  'POST /carpools/:id/imports/prepare': [ORGANIZER_OR_DRIVER, carpool],
  'POST /carpools/:id/imports/preview': [
    ORGANIZER_OR_DRIVER,
    sending(
      Buffer.from('date,start,end,location,title\n2030-03-01,15:00,16:00,Pool,Game'),
      carpool,
    ),
  ],
  'POST /carpools/:id/imports': [
    ORGANIZER_OR_DRIVER,
    sending({ source: 'csv', events: [EVENT], rowsFailed: 0 }, carpool),
  ],

  'PUT /legs/:id': [ORGANIZER_OR_DRIVER, sending(WINDOW, leg)],
  'POST /legs/:id/claim': [
    '401 403 404 200 403 403 409',
    (f) => ({ ids: [f.openLeg.id], body: { windowEnd: f.openLeg.windowEnd } }),
  ],
  'POST /legs/:id/release': [ORGANIZER_OR_DRIVER, leg],
  'POST /legs/:id/done': [ORGANIZER_OR_DRIVER, leg],
  'POST /legs/:id/cancel': [ORGANIZER_OR_DRIVER, leg],
  'PUT /legs/:id/riders/:memberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.leg.id, f.child.id], body: { shareName: true } }),
  ],
  'DELETE /legs/:id/riders/:memberId': [OWN_GUARDIAN, (f) => ({ ids: [f.leg.id, f.child.id] })],
  'GET /legs/:id/eta': [PARTICIPANTS, leg],
};

/** `[method, path, body]` for a client's `request`. */
export function callFor(route, { ids = [], query, body } = {}) {
  const [method, pattern] = route.split(' ');
  const values = [...ids];
  const path = pattern.replace(/:\w+/g, () => encodeURIComponent(values.shift()));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body];
}
