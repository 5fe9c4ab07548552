const CAR = { icon: 'car-outline', tone: 'accent' };

// A type that is not listed takes the look of its subject, which is the part before the colon.
const LOOKS = {
  'place:arrive': { icon: 'enter-outline', tone: 'success' },
  'place:leave': { icon: 'exit-outline', tone: 'info' },
  'phone:lowBattery': { icon: 'battery-dead-outline', tone: 'warning' },
  'phone:locationOff': { icon: 'location-outline', tone: 'warning' },
  phone: { icon: 'phone-portrait-outline', tone: 'warning' },
  'member:left': { icon: 'person-remove-outline', tone: 'warning' },
  member: { icon: 'person-add-outline', tone: 'accent' },
  visibility: { icon: 'eye-outline', tone: 'info' },
  'pickup:cancelled': { icon: 'close-circle-outline', tone: 'warning' },
  'pickup:expired': { icon: 'time-outline', tone: 'warning' },
  pickup: CAR,
  'leg:10': CAR,
  'leg:2': CAR,
  'leg:uncovered': { icon: 'alert-circle-outline', tone: 'warning' },
  'leg:covered': { icon: 'checkmark-circle-outline', tone: 'success' },
  'leg:riders': { icon: 'people-outline', tone: 'info' },
  'leg:aboard': { icon: 'car-outline', tone: 'success' },
  'leg:dropped': { icon: 'flag-outline', tone: 'success' },
  'leg:absent': { icon: 'alert-circle-outline', tone: 'danger' },
  leg: { icon: 'calendar-outline', tone: 'warning' },
  schedule: { icon: 'calendar-outline', tone: 'warning' },
  'carpool:joined': { icon: 'people-outline', tone: 'accent' },
  carpool: { icon: 'people-outline', tone: 'warning' },
};
const OTHER = { icon: 'notifications-outline', tone: 'accent' };

/** The icon and tone for an alert's type, such as 'place:arrive' or 'pickup:10'. */
export function alertLook(type) {
  return LOOKS[type] ?? LOOKS[type.split(':')[0]] ?? OTHER;
}
