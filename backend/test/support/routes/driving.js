import { OWN_GUARDIAN, PARTICIPANTS, ORGANIZER_OR_DRIVER, leg } from './rows.js';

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
  'POST /legs/:id/done': [ORGANIZER_OR_DRIVER, leg],
  'PUT /legs/:id/riders/:memberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.leg.id, f.child.id], body: { shareName: true } }),
  ],
  'DELETE /legs/:id/riders/:memberId': [OWN_GUARDIAN, (f) => ({ ids: [f.leg.id, f.child.id] })],
  'GET /legs/:id/eta': [PARTICIPANTS, leg],
};
