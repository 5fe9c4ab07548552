// At every moment of the year it is between 3 and 6 in the afternoon in at least one of these.
const ZONES = [
  'America/Chicago',
  'America/Los_Angeles',
  'America/Halifax',
  'America/Anchorage',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Athens',
  'Atlantic/Azores',
  'Asia/Dubai',
  'Asia/Dhaka',
  'Asia/Singapore',
  'Australia/Brisbane',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

export function hourIn(timeZone, time) {
  return Number(
    new Date(time).toLocaleString('en-US', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
  );
}

/**
 * A time zone in which children could be on their way to a practice at `time`: this machine's own
 * if it is afternoon here, and otherwise one where it is.
 */
export function practiceTimeZone(time, ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone) {
  const isBetween = (zone, from, until) => hourIn(zone, time) >= from && hourIn(zone, time) < until;
  return isBetween(ownZone, 14, 18) ? ownZone : ZONES.find((zone) => isBetween(zone, 15, 18));
}
