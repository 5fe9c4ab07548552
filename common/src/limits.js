import { DAY, HOUR, MINUTE, SECOND } from './time.js';

export const MAX_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_MEMBERS = 30;
export const MAX_PLACES = 100;
export const MAX_POINTS_PER_UPLOAD = 500;
export const MAX_POINTS_PER_DAY = 20_000;
export const MAX_CARD_CHECKS_PER_DAY = 20;
export const MAX_ALERTS_PER_PAGE = 500;
export const MAX_SCHEDULE_BYTES = 2 * 1024 * 1024;
export const MAX_SCHEDULE_EVENTS = 2000;

export const PLACE_RADIUS_M = { min: 100, max: 500, usual: 150 };

export const RETENTION_MS = 90 * DAY;
export const RECENT_ARRIVALS_MS = 7 * DAY;
export const INVITE_LIFETIME_MS = 72 * HOUR;
export const LINK_CODE_LIFETIME_MS = 15 * MINUTE;
export const PICKUP_LIFETIME_MS = 90 * MINUTE;

export const PRESENCE_LEASE_MS = 45 * SECOND;
export const PRESENCE_RENEWAL_MS = 20 * SECOND;
export const MAX_LIVE_LEASE_MS = 90 * SECOND;

/** A claimed leg's driver is seen from this long before its window starts. */
export const LEG_LEAD_MS = 15 * MINUTE;

export const MAX_CARPOOLS_PER_FAMILY = 50;
export const MAX_FAMILIES_PER_CARPOOL = 30;
export const MAX_LEGS_PER_CARPOOL = 5000;
export const MAX_RIDERS_PER_LEG = 60;
export const MAX_CLAIMS_AT_ONCE = 200;
