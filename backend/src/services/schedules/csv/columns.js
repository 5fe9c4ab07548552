/** Each of `stems`, with each of `endings` and then alone. */
function spellings(stems, endings) {
  const withEndings = (stem) => [...endings.split(' ').map((ending) => stem + ending), stem];
  return stems.split(' ').flatMap(withEndings).join(' ');
}

const GROUNDS = spellings(
  'location venue place where facility site ground complex park stadium arena eventlocation gamelocation',
  'name',
);

// What each column holds, and the headings that team apps and people give it, best first.
// Earlier entries choose first, so beside "Start Time" a plain "Start" is the date.
const HEADINGS = {
  start: `starttime timestart begintime startdatetime startdateandtime start starts startsat
    startingtime begin begins eventtime gametime matchtime practicetime kickoff kickofftime time
    times fromtime timefrom fromdatetime startat from`,
  end: `endtime timeend finishtime stoptime enddatetime enddateandtime end ends endsat endingtime
    finish finishes stop totime timeto todatetime endat until till to`,
  date: `startdate datestart date eventdate gamedate matchdate practicedate dates datetime
    dateandtime daydate dayanddate fromdate datefrom when start starts from day`,
  endDate: 'enddate dateend finishdate todate dateto end ends to',
  arrival: `${spellings('arrival arrive bethere report checkin warmup', 'time by at early before minutes mins timeminutes earlyminutes bytime')}
    timearrival timetoarrive earlyarrival minutesearly minutestoarriveearly playerarrival meettime meetat meetingtime calltime`,
  id: `uid eventid gameid matchid fixtureid id uniqueid gameno gamenumber matchno matchnumber eventno eventnumber`,
  weekday: 'day weekday dayofweek',
  duration: `duration length durationminutes durationmins durationmin durationhours lengthminutes
    eventduration gamelength minutes mins hours`,
  zone: 'timezone tz',
  allDay: 'alldayevent allday isallday',
  status: 'status eventstatus gamestatus',
  cancelled: 'cancelled canceled iscancelled iscanceled',
  title: 'title eventtitle subject eventname gameeventname summary event name activity what',
  home: spellings('home host team1 teama', 'team teams teamname name side club'),
  away: spellings(
    'away guest visitor visiting road team2 teamb',
    's team teams teamname name side club',
  ),
  opponent: `opponentname ${spellings('opponent opposition opposing', 's team')} vs versus against`,
  kind: 'eventtype type gametype description',
  location: GROUNDS,
  venue: GROUNDS,
  pitch: spellings('field pitch court diamond rink sheet gym room', 'name no number identifier'),
  detail: 'locationdetails locationdetail venuedetails sublocation subvenue subfacility',
  address: `address locationaddress venueaddress siteaddress facilityaddress fieldaddress
    groundaddress fulladdress streetaddress address1 addressline1 street`,
  town: 'city town locationcity venuecity sitecity',
  state: 'state province locationstate venuestate sitestate',
  postcode: 'zip zipcode postcode postalcode locationzip venuezip sitezip',
};

const KEYS = Object.entries(HEADINGS).map(([role, keys]) => [role, keys.split(/\s+/)]);
const KNOWN_KEYS = new Set(KEYS.flatMap(([, keys]) => keys));
const REMARK = /[([]([^()[\]]*)[)\]]/;
const LONGEST_HEADING = 60;

function toKey(heading) {
  if (heading.length > LONGEST_HEADING) return '';
  const squeeze = (text) =>
    text
      .toLowerCase()
      .replace(/#\s*$/, 'no')
      .replace(/[^a-z\d]/g, '');
  // "Time (start)" means something whole, and "Time (arrival)" is not the time at all.
  if (KNOWN_KEYS.has(squeeze(heading)) || /arriv|meet|depart/i.test(REMARK.exec(heading)?.[1])) {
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

export function cell({ cells, columns }, role) {
  return cells[columns[role]?.index] ?? '';
}
