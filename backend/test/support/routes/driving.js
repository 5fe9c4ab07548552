import {
  MEMBERS,
  OWN_GUARDIAN,
  PARTICIPANTS,
  ORGANIZER_OR_DRIVER,
  carpool,
  leg,
  sending,
} from './rows.js';

const CARPOOL_GUARDIANS = '401 403 404 200 403 403 200';
const STOP = {
  label: '12 Oak Avenue',
  lat: 47.11,
  lng: 9.6,
  note: 'By the gate',
  phone: '555-0100',
};
const now = () => new Date().toISOString();

export default {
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
  'POST /legs/:id/claim': [
    '401 403 404 200 403 403 409',
    (f) => ({ ids: [f.openLeg.id], body: { windowEnd: f.openLeg.windowEnd } }),
  ],
  'POST /legs/:id/release': [ORGANIZER_OR_DRIVER, leg],
  'POST /legs/:id/done': [ORGANIZER_OR_DRIVER, (f) => ({ ...leg(f), body: { at: now() } })],
  'PUT /legs/:id/riders/:memberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.leg.id, f.child.id], body: { shareName: true } }),
  ],
  'DELETE /legs/:id/riders/:memberId': [OWN_GUARDIAN, (f) => ({ ids: [f.leg.id, f.child.id] })],
  'PUT /events/:id/riders/:memberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.event.id, f.child.id], body: { shareName: true } }),
  ],
  'DELETE /events/:id/riders/:memberId': [OWN_GUARDIAN, (f) => ({ ids: [f.event.id, f.child.id] })],
  'PUT /legs/:id/riders/:memberId/state': [
    ORGANIZER_OR_DRIVER,
    (f) => ({ ids: [f.leg.id, f.child.id], body: { state: 'aboard', at: now() } }),
  ],
  'POST /carpools/:id/claims': [
    CARPOOL_GUARDIANS,
    (f) => ({ ...carpool(f), body: { legs: [{ id: f.openLeg.id, direction: 'to' }] } }),
  ],
  'GET /agenda': [MEMBERS],
  'GET /stops': [MEMBERS],
  'GET /drives': [MEMBERS],
  'GET /legs/:id': [PARTICIPANTS, leg],
  'GET /legs/:id/eta': [PARTICIPANTS, leg],
  'GET /legs/:id/stops': [ORGANIZER_OR_DRIVER, leg],
  'GET /carpools/:id/stop': [CARPOOL_GUARDIANS, carpool],
  'PUT /carpools/:id/stop': [CARPOOL_GUARDIANS, sending(STOP, carpool)],
  'DELETE /carpools/:id/stop': [CARPOOL_GUARDIANS, carpool],
};
