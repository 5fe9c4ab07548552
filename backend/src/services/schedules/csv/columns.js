// What each column holds, and the headings that team apps and people give it, best first.
// Earlier entries choose first, so beside "Start Time" a plain "Start" is the date.
const HEADINGS = {
  start: `starttime timestart begintime startdatetime startdateandtime start starts startsat
    startingtime begin begins eventtime gametime matchtime practicetime kickoff kickofftime time
    times from`,
  end: `endtime timeend finishtime stoptime enddatetime enddateandtime end ends endsat endingtime
    finish finishes stop until to`,
  date: `startdate datestart date eventdate gamedate matchdate practicedate dates datetime
    dateandtime daydate dayanddate when start starts day`,
  endDate: 'enddate dateend finishdate end ends',
  weekday: 'day weekday dayofweek',
  duration: `duration length durationminutes durationmins durationmin durationhours lengthminutes
    eventduration gamelength minutes mins hours`,
  zone: 'timezone tz',
  allDay: 'alldayevent allday isallday',
  status: 'status eventstatus gamestatus',
  cancelled: 'cancelled canceled iscancelled iscanceled',
  title: 'title eventtitle subject eventname gameeventname summary event name activity what',
  home: 'hometeam home team1name',
  away: 'awayteam away visitor visitors visitingteam team2name',
  opponent: 'opponentname opponent opponents vs',
  kind: 'eventtype type gametype description',
  location: 'location locationname venue venuename place where facility site field gym rink',
  address: 'address locationaddress venueaddress',
};

const KEYS = Object.entries(HEADINGS).map(([role, keys]) => [role, keys.split(/\s+/)]);
const KNOWN_KEYS = new Set(KEYS.flatMap(([, keys]) => keys));
const REMARK = /[([]([^()[\]]*)[)\]]/;
const LONGEST_HEADING = 60;

function toKey(heading) {
  if (heading.length > LONGEST_HEADING) return '';
  const squeeze = (text) => text.toLowerCase().replace(/[^a-z\d]/g, '');
  // "Time (start)" means something whole, and "Time (arrival)" is not the time at all.
  if (KNOWN_KEYS.has(squeeze(heading)) || /arriv|meet|depart/i.test(heading)) {
    return squeeze(heading);
  }
  return squeeze(heading.replace(REMARK, ''));
}

/** Each role's column, as `{ index, heading, remark }`, if this row is a row of headings. */
export function findColumns(cells) {
  const headings = cells.map((cell) => cell.normalize('NFKC'));
  const keys = headings.map(toKey);
  if (keys.filter((key) => KNOWN_KEYS.has(key)).length < 2) return null;

  const columns = {};
  for (const [role, wanted] of KEYS) {
    const index = wanted.map((key) => keys.indexOf(key)).find((found) => found >= 0);
    if (index === undefined) continue;
    const heading = headings[index];
    columns[role] = { index, heading, remark: REMARK.exec(heading)?.[1].trim() ?? '' };
    keys[index] = '';
  }
  const holdsADate = cells.some((cell) => /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}/.test(cell));
  return (columns.date || columns.start) && !holdsADate ? columns : null;
}
