import { tzOffset } from '@date-fns/tz/tzOffset';
import { MINUTE } from '@family/common/time';

// Node's zone data is as old as Node itself, and phones carry their own. Where the two differ, a time
// that the server reads or writes would be an hour off on every phone. These are the rules that
// phones know and Node 20 does not. A test in mobile/simulator compares the two in every zone.
const NEWER_RULES = [
  { zones: ['Africa/Casablanca', 'Africa/El_Aaiun'], hours: 0, from: '2026-09-20T01:00Z' },
  { zones: ['America/Vancouver', 'Canada/Pacific'], hours: -7, from: '2026-11-01T09:00Z' },
  {
    zones: ['America/Edmonton', 'America/Inuvik', 'America/Yellowknife', 'Canada/Mountain'],
    hours: -6,
    from: '2026-11-01T08:00Z',
  },
  {
    zones: ['America/Winnipeg', 'America/Rainy_River', 'Canada/Central'],
    hours: -5,
    from: '2026-11-01T07:00Z',
  },
  {
    zones: ['America/Havana', 'Cuba'],
    hours: -4,
    from: '2026-11-01T05:00Z',
    until: '2027-03-14T05:00Z',
  },
];

const RULE_BY_ZONE = new Map(
  NEWER_RULES.flatMap(({ zones, hours, from, until }) => {
    const rule = { hours, from: Date.parse(from), until: until ? Date.parse(until) : Infinity };
    return zones.map((zone) => [zone.toLowerCase(), rule]);
  }),
);

/** How many minutes a zone is ahead of UTC at this instant, or NaN for an unknown zone. */
export function zoneOffset(timeZone, instant) {
  const rule = RULE_BY_ZONE.get(timeZone.toLowerCase());
  const applies = rule && rule.from <= instant && instant < rule.until;
  return applies ? rule.hours * 60 : tzOffset(timeZone, new Date(instant));
}

/** An instant as a zone's clocks show it. `parts` are options of `Intl.DateTimeFormat`. */
export function formatInZone(instant, timeZone, parts) {
  const wall = new Date(instant + zoneOffset(timeZone, instant) * MINUTE);
  return wall.toLocaleString('en-US', { ...parts, timeZone: 'UTC' });
}
