export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Times are milliseconds inside the code and ISO 8601 on the wire. */
export function toIso(ms) {
  return ms === null ? null : new Date(ms).toISOString();
}
