/** A screen, and the fields of an alert's `data` that it takes as parameters. */
const screen = (name, ...needs) => ({ name, needs });

const MEMBER = screen('MemberDetail', 'memberId');
const CARPOOL = [screen('CarpoolDetail', 'carpoolId'), screen('Carpools')];
const RIDE = [screen('Ride', 'legId'), ...CARPOOL];
const IMPORT = screen('ImportSchedule', 'carpoolId');

// Each row lists its screens from the best to the worst. A type that is not listed takes the row of
// its subject, which is the part before the colon.
const TARGETS = {
  place: [MEMBER],
  phone: [MEMBER],
  'member:left': [],
  member: [MEMBER],
  visibility: [screen('Visibility')],
  pickup: [screen('OnMyWay')],
  'leg:10': RIDE,
  'leg:2': RIDE,
  'leg:aboard': RIDE,
  'leg:dropped': RIDE,
  'leg:absent': RIDE,
  'leg:riders': RIDE,
  'leg:reminder': RIDE,
  leg: CARPOOL,
  'schedule:linkFailed': [IMPORT],
  schedule: [screen('ImportSchedule', 'carpoolId', 'followed'), ...CARPOOL],
  'carpool:destination': [screen('CarpoolForm', 'carpoolId')],
  'carpool:removed': [screen('Carpools')],
  carpool: CARPOOL,
};

/**
 * The `{ name, params }` that an alert opens. It is the first screen in the alert's row that is one
 * of `screenNames` and whose parameters the alert has, or else the map.
 */
export function alertTarget(data, screenNames) {
  const row = TARGETS[data.type] ?? TARGETS[data.type?.split(':')[0]] ?? [];
  const opens = ({ name, needs }) => screenNames.includes(name) && needs.every((key) => data[key]);
  const { name, needs } = row.find(opens) ?? screen('Map');
  return { name, params: Object.fromEntries(needs.map((key) => [key, data[key]])) };
}
