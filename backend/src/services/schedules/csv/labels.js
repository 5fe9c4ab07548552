import { toLocation, toTitle, wordsOf } from '../text.js';
import { cell } from './columns.js';

const PITCH_WORD = /field|pitch|court|diamond|rink|sheet|gym|room/i;

/** Team apps leave a game's name empty and give the two sides in its place. */
export function titleOf(row) {
  const [title, home, away, opponent, kind] = ['title', 'home', 'away', 'opponent', 'kind'].map(
    (role) => cell(row, role),
  );
  if (title) return { title: toTitle(title) };
  const against = /^(?:vs?\b|at |@)/i.test(opponent) ? opponent : opponent && `vs ${opponent}`;
  return {
    title: toTitle((home && away ? `${home} vs ${away}` : against) || kind),
    madeUpTitle: true,
  };
}

/** The ground's name, the pitch and the address, without a part that an earlier one holds. */
export function locationOf(row) {
  const raw = (role) => toLocation(row.rawCells[row.columns[role]?.index] ?? '');
  // With no town beside it, a column headed "State" is more likely the event's status.
  const town = ['town', ...(row.columns.town ? ['state'] : []), 'postcode'];
  const ground = withoutRepeats([raw('location'), raw('venue'), pitchOf(row), raw('detail')]);
  const address = withoutRepeats(['address', ...town].map(raw));
  return toLocation(withoutRepeats([ground, address]));
}

function withoutRepeats(parts) {
  const holds = (whole, part) => ` ${wordsOf(whole)} `.includes(` ${wordsOf(part)} `);
  return parts
    .filter((part, index) => part && !parts.slice(0, index).some((earlier) => holds(earlier, part)))
    .filter((part) => !/^(?:-+|n\/a)$/i.test(part))
    .join(', ');
}

/** A bare "7" under the heading "Field" would read as a house number. */
function pitchOf(row) {
  const pitch = cell(row, 'pitch');
  const [word] = PITCH_WORD.exec(row.columns.pitch?.heading) ?? [];
  if (!word || !/^#?(?:\d{1,3}[a-z]?|[a-z])$/i.test(pitch)) return pitch;
  return `${word[0].toUpperCase()}${word.slice(1).toLowerCase()} ${pitch}`;
}
