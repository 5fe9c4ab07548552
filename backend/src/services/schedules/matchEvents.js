import { groupBy } from '../base/groupBy.js';
import { isImported, lastImportedVersion } from '../carpools/eventVersions.js';
import { wordsOf } from './text.js';
import { dayNumber, ianaZone } from './zones.js';

/**
 * Pairs a file's rows with a carpool's stored events. It gives `matches`, a Map from a row to its
 * event, and `missing`: the imported events inside the file's dates that no row matched.
 */
export function matchEvents({ events, traces }, storedEvents, { timeZone, now }) {
  const zone = ianaZone(timeZone);
  const describe = ({ title, location, start }) => ({
    title: wordsOf(title),
    place: wordsOf(location),
    start,
    day: start && dayNumber(start, zone),
  });
  const toRow = (item) => ({ ...describe(item), item, key: item.key });
  const [liveRows, otherRows] = [events.map(toRow), traces.map(toRow)];
  const rows = [...liveRows, ...otherRows];
  // An event that was changed by hand is still known by what its source said.
  const stored = storedEvents.map((item) => ({
    ...describe(lastImportedVersion(item)),
    item,
    key: item.sourceKey,
  }));
  const imported = stored.filter(({ item }) => isImported(item));
  const days = rows.map(({ day }) => day).filter(Boolean);
  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const isInside = ({ day }) => day >= firstDay && day <= lastDay;

  // Another file may use the same keys for other events. So a key counts at first only with the
  // same title or day, and on its own only after matching on title and start.
  pair(rows, imported, byKey, (row, event) => row.title === event.title || row.day === event.day);
  const asTheyAreNow = (side) =>
    side.item.id ? `${side.item.start} ${wordsOf(side.item.title)}` : byStart(side);
  pair(liveRows, stored, (side) => `${byStart(side)}\n${side.place}`);
  pair(liveRows, stored, byStart, isSameGame);
  // Different keys mean different events, unless other rows show that this source changes its keys.
  const isKnownFile = rows.some((row) => row.match);
  const keysChange = rows.some((row) => row.match && differInKey(row, row.match));
  const isLikely = (row, event) =>
    differInKey(row, event) ? keysChange : isKnownFile || isSameGame(row, event);
  pair(liveRows, stored, asTheyAreNow, isSameGame);
  pair(otherRows, stored, byStart, isSameGame);
  pair(rows, imported, byKey);
  pair(liveRows, imported, byDay, isLikely);
  pair(otherRows, imported, byDay, isLikely);
  pair(liveRows, stored, byDay, (row, event) => !isImported(event.item) && isSameGame(row, event));
  pair(
    withUniqueTitles(rows).filter(({ item }) => item.end || item.cancelled),
    withUniqueTitles(imported.filter((event) => isInside(event) && event.item.end > now)),
    ({ title }) => title,
    isLikely,
  );

  return {
    matches: new Map(rows.filter((row) => row.match).map((row) => [row.item, matchOf(row)])),
    missing: imported.filter((event) => !event.match && isInside(event)).map(({ item }) => item),
  };
}

const byKey = ({ key }) => key;
const byStart = ({ start, title }) => start && `${start} ${title}`;
const byDay = ({ day, title }) => day && `${day} ${title}`;

const differInKey = (row, event) => Boolean(row.key && event.key) && row.key !== event.key;

/** A made-up title that names no sides, such as "Game", needs the same location too. */
function isSameGame(row, event) {
  return !row.item.madeUpTitle || /\bvs\b/.test(row.title) || row.place === event.place;
}

function matchOf({ title, day, match }) {
  return {
    event: match.item,
    isUnlike: Boolean(day) && title !== match.title && day !== match.day,
  };
}

function withUniqueTitles(sides) {
  return [...groupBy(sides, 'title').values()].filter((group) => group.length === 1).flat();
}

/** Matches the rows and events that are still free and have the same label. Says if any were. */
function pair(rows, events, labelOf, mayPair = () => true) {
  const freeByLabel = (sides) =>
    groupBy(
      sides.filter((side) => !side.match).map((side) => ({ side, label: labelOf(side) })),
      'label',
    );
  const eventsByLabel = freeByLabel(events);
  const inOrder = (group) => group.map(({ side }) => side).sort((a, b) => a.start - b.start);
  let hasPaired = false;
  for (const [label, group] of freeByLabel(rows)) {
    if (!label || !eventsByLabel.has(label)) continue;
    for (const [row, event] of pairByTime(inOrder(group), inOrder(eventsByLabel.get(label)))) {
      if (!mayPair(row, event)) continue;
      [row.match, event.match, hasPaired] = [event, row, true];
    }
  }
  return hasPaired;
}

/**
 * Pairs rows with events in order when there are as many of each, as when both games of a
 * double-header slip. Otherwise each is paired with the one nearest in time.
 */
function pairByTime(rows, events) {
  if (rows.length === events.length) return rows.map((row, index) => [row, events[index]]);
  if (rows.length > events.length) return pairByTime(events, rows).map((both) => both.reverse());
  const free = new Set(events);
  return rows.map((row) => {
    // Of two at the same time, the one that is still on is the better match.
    const distance = ({ start, item }) => Math.abs(start - row.start) + (item.cancelledAt ? 1 : 0);
    const nearest = [...free].reduce((a, b) => (distance(b) < distance(a) ? b : a));
    free.delete(nearest);
    return [row, nearest];
  });
}
