// A heading is compared in lower case, with only its letters and digits: "Game #" is "gameno".
// These words in front of it do not change its meaning, so "Game Start Time" is "Start Time".
const QUALIFIERS = `(event|game|match|fixture|practice|session|class|scheduled|approx|approximate
  |est|estimated|expected|additional|playing)*`.replace(/\s/g, '');

const GROUND = '(location|venue|place|where|facility|site|ground|complex|park|stadium|arena)';
const PITCH = '(field|pitch|court|diamond|rink|sheet|gym|room)';
const OF_PLACE = `(${GROUND}|${PITCH}|pool|school)?`;
const GROUNDS = `location(name|s)? venue(name|s)? ${GROUND}{1,2}(name|s)?
  ${GROUND}${PITCH} ${PITCH}${GROUND}`;
const SIDE = '(s|teams?|teamname|name|side|club|school)?';
const BE_THERE = '(arrival|arrive|bethere|report|checkin|warmups?)';
const HOW_EARLY = '(time|date|by|at|in|early|before|start|minutes|mins?|hours)*';

// What each column holds, and patterns for the headings that team apps and people give it, best
// first. Earlier entries choose first, so beside "Start Time" a plain "Start" is the date.
const HEADINGS = {
  start: `starttime timestart begintime startdate(and)?time starts?(at)? startingtime begins?
    (event|game|match|practice)time (kickoff|ko|tipoff|faceoff|firstpitch)(time)? times?
    from(date)?time timefrom from`,
  end: `endtime timeend (finish|stop)time enddate(and)?time ends?(at)? endingtime finish(es)? stop
    to(date)?time timeto until till to`,
  date: `startdate datestart dates? date(and)?time day(and)?date fromdate datefrom when starts?
    from day`,
  endDate: 'enddate dateend finishdate todate dateto ends? to',
  month: 'month',
  year: 'year',
  weekday: 'day weekday dayof(the)?week dow',
  arrival: `(team|players?|early)?${BE_THERE}${HOW_EARLY} (time|minutes)(to)?${BE_THERE}(early)?
    minutesearly meet(ing)?(time|at) calltime`,
  id: 'uid (event|game|match|fixture)id (unique)?id (game|match|event)(no|number)',
  duration: '(duration|length)(in)?(minutes|mins?|hours|hrs)? minutes mins hours',
  zone: 'timezone tz',
  allDay: '(is)?allday(event)?',
  status: 'status',
  cancelled: '(is)?cancell?ed',
  title: 'title subject eventname summary ^event name activity what matchup fixture',
  home: `(home|host|team1|teama)${SIDE} teamhome`,
  away: `(away|guest|visitor|visiting|road|team2|teamb)${SIDE} teamaway`,
  opponent: `(opponent|opposition|opposing)${SIDE} vs versus against`,
  kind: 'teams shortlabel eventtype type description event meet game',
  location: GROUNDS,
  venue: GROUNDS,
  pitch: `${PITCH}{1,2}(name|s)? (surface|pool)name`,
  pitchNumber: `${PITCH}{1,2}(no|num|number|identifier)`,
  detail: `${GROUND}details? sub${GROUND}`,
  address: `${OF_PLACE}(full|street)?addr(ess)?(line)?1? ${OF_PLACE}street`,
  secondAddress: `${OF_PLACE}addr(ess)?(line)?2`,
  town: `${OF_PLACE}(city|town|suburb){1,2}`,
  state: `${OF_PLACE}(state|province){1,2} st`,
  postcode: `${OF_PLACE}(zip(code)?|post(al)?code){1,2}`,
};

/** A pattern that opens with ^ takes no qualifier: "Event" is a title, but "Game/Event" a kind. */
const toPattern = (text) => new RegExp(`^${QUALIFIERS}(${text})$`);
const PATTERNS = Object.entries(HEADINGS).map(([role, list]) => [
  role,
  list.split(/\s+/).map(toPattern),
]);
const KNOWN = toPattern(Object.values(HEADINGS).join(' ').replace(/\s+/g, '|'));
const REMARK = /[([]([^()[\]]*)[)\]]/;
const DATE_OR_TIME = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}|^\d\d?(?::\d\d|(?:-\d\d?)? ?[ap]m\b)/i;
const LONGEST_HEADING = 60;

function toKey(heading) {
  if (heading.length > LONGEST_HEADING) return '';
  const squeeze = (text) =>
    text
      .toLowerCase()
      .replace(/#\s*$/, 'no')
      .replace(/[^a-z\d]/g, '');
  // "Time (start)" means something whole, and "Time (arrival)" is not the time at all.
  if (KNOWN.test(squeeze(heading)) || /arriv|meet|depart/i.test(REMARK.exec(heading)?.[1])) {
    return squeeze(heading);
  }
  return squeeze(heading.replace(REMARK, ''));
}

/** Each role's column, as `{ index, heading, remark }`, if this row is a row of headings. */
export function findColumns(cells) {
  if (cells.some((cell) => DATE_OR_TIME.test(cell))) return null;
  const headings = cells.map((cell) => cell.normalize('NFKC'));
  const keys = headings.map(toKey);
  if (keys.filter((key) => KNOWN.test(key)).length < 2) return null;

  let columns = assignRoles(headings, keys);
  // Where "From" is not needed for the date or time, it and "To" are the two ends of a journey.
  if (
    keys.includes('from') &&
    !Object.values(columns).some(({ index }) => keys[index] === 'from')
  ) {
    columns = assignRoles(
      headings,
      keys.map((key) => (key === 'to' ? 'place' : key)),
    );
  }
  return columns.date || columns.start ? columns : null;
}

function assignRoles(headings, keys) {
  const free = [...keys];
  const columns = {};
  for (const [role, patterns] of PATTERNS) {
    const index = patterns
      .map((pattern) => free.findIndex((key) => pattern.test(key)))
      .find((found) => found >= 0);
    if (index === undefined) continue;
    const heading = headings[index];
    columns[role] = { index, heading, remark: REMARK.exec(heading)?.[1].trim() ?? '' };
    free[index] = '';
  }
  return columns;
}

export function cell({ cells, columns }, role) {
  return cells[columns[role]?.index] ?? '';
}
