/** A screen, and the fields of an alert's `data` that it takes as parameters. */
const screen = (name, ...needs) => ({ name, needs });

const MAP = { ...screen('Tabs'), params: { screen: 'Map' } };
// A device that cannot open a carpool has no Carpools tab either.
const CARPOOLS = { ...screen('Tabs'), params: { screen: 'Carpools' }, onlyWith: 'CarpoolDetail' };
const MEMBER = screen('MemberDetail', 'memberId');
const CARPOOL = screen('CarpoolDetail', 'carpoolId');
const OPEN_LEGS = { ...CARPOOL, params: { show: 'needsDriver' } };
const LEG_IN_CARPOOL = [screen('CarpoolDetail', 'carpoolId', 'legId'), CARPOOL];

// Each row lists its screens from the best to the worst. A type that is not listed takes the row of
// its subject, which is the part before the colon.
const TARGETS = {
  place: [MEMBER],
  phone: [MEMBER],
  'member:left': [MAP],
  member: [MEMBER],
  visibility: [screen('Visibility')],
  pickup: [screen('OnMyWay')],
  'leg:uncovered': [OPEN_LEGS],
  'leg:covered': [{ ...CARPOOL, params: { show: 'mine' } }],
  'leg:released': [OPEN_LEGS],
  // An inbox may still hold these two from the first release.
  'leg:moved': LEG_IN_CARPOOL,
  'leg:cancelled': LEG_IN_CARPOOL,
  leg: [screen('Ride', 'legId'), CARPOOL, CARPOOLS],
  'schedule:linkFailed': [screen('ImportSchedule', 'carpoolId')],
  schedule: [
    screen('ImportSchedule', 'carpoolId', 'followed'),
    screen('CarpoolDetail', 'carpoolId', 'eventId'),
    ...LEG_IN_CARPOOL,
  ],
  'carpool:destination': [screen('CarpoolForm', 'carpoolId')],
  carpool: [CARPOOL, CARPOOLS],
};

/**
 * The `{ name, params }` that an alert opens. It is the first screen in the alert's row that is one
 * of `screenNames` and whose parameters the alert has, or else the map.
 */
export function alertTarget(data, screenNames) {
  const row = TARGETS[data.type] ?? TARGETS[data.type?.split(':')[0]] ?? [];
  const opens = ({ name, needs, onlyWith = name }) =>
    screenNames.includes(onlyWith) && needs.every((key) => data[key]);
  const { name, needs, params } = row.find(opens) ?? MAP;
  return {
    name,
    params: { ...params, ...Object.fromEntries(needs.map((key) => [key, data[key]])) },
  };
}
