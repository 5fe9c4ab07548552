const LOOKS = {
  'place:arrive': { icon: 'enter-outline', tone: 'success' },
  'place:leave': { icon: 'exit-outline', tone: 'info' },
  pickup: { icon: 'car-outline', tone: 'accent' },
  leg: { icon: 'calendar-outline', tone: 'warning' },
};
const OTHER = { icon: 'notifications-outline', tone: 'accent' };

/** The icon and tone for an alert's type, such as 'place:arrive' or 'pickup:10'. */
export function alertLook(type) {
  return LOOKS[type] ?? LOOKS[type.split(':')[0]] ?? OTHER;
}
