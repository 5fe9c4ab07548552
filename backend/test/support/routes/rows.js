import { DAY, HOUR, toIso } from '@family/common/time';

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

export const ANYONE = '200 200 200 200 200 200 200';
export const SIGNED_IN = '401 200 200 200 200 200 200';
export const ACCOUNTS = '401 200 200 200 403 200 200';
export const MEMBERS = '401 403 200 200 200 200 200';
export const GUARDIANS = '401 403 200 200 403 403 200';
export const OWN_GUARDIAN = '401 403 404 404 403 403 200';
export const PARTICIPANTS = '401 403 404 200 200 200 200';
export const ORGANIZER_OR_DRIVER = '401 403 404 403 403 403 200';
export const everyone = (status) => Array(CALLERS.length).fill(status).join(' ');

export const tomorrow = (hours) => toIso(Date.now() + DAY + hours * HOUR);
export const child = (f) => ({ ids: [f.child.id] });
export const carpool = (f) => ({ ids: [f.carpool.id] });
export const consent = (f) => ({ ids: [f.consent.id] });
export const leg = (f) => ({ ids: [f.leg.id] });
export const sending =
  (body, target = () => ({})) =>
  (f) => ({ ...target(f), body });
