import ical from 'node-ical';
import { MINUTE } from '@family/common/time';
import { RowProblem } from '../problems.js';
import { quote } from '../text.js';
import { UTC, findZone } from '../zones.js';
import { childrenOf, propertiesOf, textOf } from './components.js';
import { expandRule } from './rules.js';
import { readWallTime } from './times.js';

const IANA_NAME_AT_END = /(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/.+$/;

/** Gives the function that finds the zone for a TZID in this calendar, or fails the row. */
export function zoneFinder(calendar, homeZoneName) {
  const definitions = new Map(
    childrenOf(calendar, 'VTIMEZONE').map((zone) => [textOf(zone, 'tzid'), zone]),
  );
  const found = new Map();
  return (name) => {
    if (!found.has(name)) found.set(name, lookUp(name, definitions.get(name), homeZoneName));
    if (!found.get(name)) throw new RowProblem(`Its time zone ${quote(name)} is unknown.`);
    return found.get(name);
  };
}

/** A name that the world knows comes first, since the definitions in feeds are often stale. */
function lookUp(name, definition, homeZoneName) {
  return (
    findZone(IANA_NAME_AT_END.exec(name)?.[0] ?? name, homeZoneName) ??
    windowsZone(name) ??
    (definition ? definedZone(definition) : null)
  );
}

function windowsZone(name) {
  // For these two, node-ical answers with the server's own zone.
  if (/^(?:Customized Time Zone|tzone:)/.test(name)) return null;
  const tzid = name.replace(/^\(GMT/, '(UTC').replace(/["\n]/g, '');
  const lines = [
    'BEGIN:VEVENT',
    'UID:sample',
    `DTSTART;TZID="${tzid}":20270101T120000`,
    'END:VEVENT',
  ];
  const ianaName = ical.sync.parseICS(lines.join('\n')).sample.start?.tz;
  return ianaName?.includes('/') ? findZone(ianaName) : null;
}

/** A zone of the calendar's own making, such as Outlook's "Customized Time Zone". */
function definedZone(definition) {
  const observances = definition.children.map((observance) => ({
    observance,
    before: findZone(textOf(observance, 'tzoffsetfrom')),
    after: findZone(textOf(observance, 'tzoffsetto')),
  }));
  if (observances.length === 0 || observances.some(({ before, after }) => !before || !after)) {
    return null;
  }

  const changesByYear = new Map();
  return (instant) => {
    const year = new Date(instant).getUTCFullYear();
    if (!changesByYear.has(year)) {
      const changes = observances.flatMap((observance) => changesUpTo(year, observance));
      changesByYear.set(
        year,
        changes.sort((a, b) => a.at - b.at),
      );
    }
    const change = changesByYear.get(year).findLast(({ at }) => at <= instant);
    return (change?.after ?? observances[0].before)();
  };
}

function changesUpTo(year, { observance, before, after }) {
  const listed = ['dtstart', 'rdate']
    .flatMap((name) => propertiesOf(observance, name))
    .flatMap(({ value }) => value.split(','))
    .map((text) => readWallTime(text).wall);
  const rule = textOf(observance, 'rrule');
  // Outlook starts its rules in 1601. The last two years are enough, and an ended rule is past.
  const from = new Date(listed[0]).setUTCFullYear(year - 2);
  const hasEnded = /UNTIL=(\d{4})/i.exec(rule)?.[1] < year - 1;
  const repeated =
    rule && !hasEnded && listed.length > 0
      ? expandRule(rule, { wall: Math.max(from, listed[0]), zone: UTC }, Date.UTC(year + 2, 0))
      : [];
  return [...listed, ...repeated].map((wall) => ({ at: wall - before() * MINUTE, after }));
}
