import { toLocation, toTitle, wordsOf } from '../text.js';
import { cell } from './columns.js';

const PITCH_WORD = /field|pitch|court|diamond|rink|sheet|gym|room/i;
// A column headed "Home" may hold only a tick, and one headed "vs" only that word.
const NOT_A_SIDE = /^(?:true|false|yes|no|x|vs?\.?|at|@|-+)$/i;
const NOT_A_PLACE = /^(?:-+|n\/a)$/i;

/** Team apps leave a game's name empty and give the two sides in its place. */
export function titleOf(row) {
  if (cell(row, 'title')) return { title: toTitle(cell(row, 'title')) };
  const [home, away, opponent] = ['home', 'away', 'opponent'].map((role) =>
    cell(row, role).replace(NOT_A_SIDE, ''),
  );
  // A column headed "Game" may hold only the game's number.
  const kind = /\p{L}{2}/u.test(cell(row, 'kind')) ? cell(row, 'kind') : '';
  const otherSide = opponent || (row.columns.home ? '' : away);
  const against = /^(?:vs?\b|at |@)/i.test(otherSide) ? otherSide : otherSide && `vs ${otherSide}`;
  return {
    title: toTitle((home && away ? `${home} vs ${away}` : against) || kind || home || away),
    madeUpTitle: true,
  };
}

/** The ground's name, the pitch and the address, without saying any of them twice. */
export function locationOf(row) {
  const raw = (role) =>
    toLocation(row.rawCells[row.columns[role]?.index] ?? '').replace(NOT_A_PLACE, '');
  const pitches = ['pitch', 'pitchNumber'].map((role) =>
    namedPitch(raw(role).replace(/^(\d+)\.0$/, '$1'), row.columns[role]),
  );
  const ground = withoutRepeats([raw('location'), raw('venue'), ...pitches, raw('detail')]);
  const street = withoutRepeats([raw('address'), raw('secondAddress')]);
  // An address copied from a map often begins with the ground's name.
  const place = street.startsWith(`${ground},`) ? street : withoutRepeats([ground, street]);
  // With no town beside it, a column headed "State" is more likely the event's status.
  const state = row.columns.town ? raw('state') : '';
  return toLocation(withTown(place, raw('town'), state, raw('postcode')));
}

const holds = (whole, part) => ` ${wordsOf(whole)} `.includes(` ${wordsOf(part)} `);

/** Joins the parts, leaving out any that an earlier one holds, and a "TBD" that follows a name. */
function withoutRepeats(parts) {
  const given = parts.filter(Boolean);
  const addsNothing = (part, earlier) => holds(earlier, part) || /^tb[acd]$/i.test(part);
  return given
    .filter((part, index) => !given.slice(0, index).some((earlier) => addsNothing(part, earlier)))
    .join(', ');
}

/** "Elkmoor High, 1 Elkmoor Rd" still lacks its town, but "1 Elm St, Elkmoor IL" has it. */
function withTown(place, town, state, postcode) {
  const lines = place.split(/, ?/);
  const streetAt = lines.findIndex((line) => /^\d\S* \S/.test(line));
  const afterStreet = lines.slice(Math.max(streetAt, 0) + 1).join(' ');
  const missing = [town, state, postcode].filter((part) => !holds(afterStreet, part));
  return [place, ...missing].filter(Boolean).join(', ');
}

/** A bare "7" under the heading "Field" would read as a house number. */
function namedPitch(pitch, column) {
  const [word] = PITCH_WORD.exec(column?.heading) ?? [];
  if (!word || !/^#?(?:\d{1,3}[a-z]?|[a-z])$/i.test(pitch)) return pitch;
  return `${word[0].toUpperCase()}${word.slice(1).toLowerCase()} ${pitch}`;
}
