import { legStateAt, seenFrom } from '@family/common/legs';
import { DAY } from '@family/common/time';
import { t } from '../i18n';
import { formatInZone, formatLegDay, formatWindow, phoneTimeZone, zoneName } from './carpoolTimes';

// A leg here is one from the agenda, so it has its carpool's name and time zone.

const DRIVER_TONES = {
  open: 'warning',
  claimed: 'success',
  live: 'accent',
  done: 'supporting',
  cancelled: 'danger',
};
const NEAR_DAYS = ['rides.today', 'rides.tomorrow'];

export const MARK_LOOKS = {
  waiting: { icon: 'time', tone: 'info' },
  aboard: { icon: 'car', tone: 'accent' },
  dropped: { icon: 'checkmark-circle', tone: 'success' },
  absent: { icon: 'close-circle', tone: 'warning' },
};

/** The leg with the state that this phone's clock gives it. */
export function legAt(leg, now) {
  const [windowStart, windowEnd] = [leg.windowStart, leg.windowEnd].map(Date.parse);
  return { ...leg, state: legStateAt({ state: leg.state, windowStart, windowEnd }, now) };
}

export const rideName = ({ direction }) => t(`legs.directions.${direction}`);

export const rideTime = (leg, time) => formatInZone(time, 'p', leg.timeZone);

/** "Today", "Tomorrow" or the date, in the carpool's zone. */
export function rideDay(leg, now) {
  const dateOf = (time) => Date.parse(formatInZone(time, 'yyyy-MM-dd', leg.timeZone));
  const nearDay = NEAR_DAYS[(dateOf(leg.windowStart) - dateOf(now)) / DAY];
  return nearDay ? t(nearDay) : formatLegDay(leg, leg.timeZone);
}

/** A leg's window, with its zone where this phone's clock reads otherwise. */
export function rideWindow(leg) {
  const times = formatWindow(leg, leg.timeZone);
  if (times === formatWindow(leg, phoneTimeZone())) return times;
  return t('rides.inZone', { times, zone: zoneName(leg.timeZone) });
}

export const rideWhen = (leg, now) => `${rideDay(leg, now)}, ${rideWindow(leg)}`;

/** The time from which a leg's driver is seen, and can mark riders. */
export const opensAt = (leg) =>
  rideTime(leg, seenFrom({ windowStart: Date.parse(leg.windowStart) }));

/** Who drives a leg, as the `{ label, tone }` of a pill. */
export function driverPill({ state, driverMemberId, driverName: name }, memberId) {
  const who = driverMemberId === memberId ? 'you' : 'other';
  const label = t(`rides.drivers.${driverMemberId ? who : 'nobody'}.${state}`, { name });
  return { label, tone: DRIVER_TONES[state] };
}

/** Who drives a leg, in words for this member. A rider is told who is collecting them. */
export function rideHeadline(leg, member) {
  const seat = leg.riders.find((rider) => rider.memberId === member.id && isStillRiding(rider));
  if (!seat || member.role === 'guardian' || ['done', 'cancelled'].includes(leg.state))
    return driverPill(leg, member.id).label;
  if (leg.state === 'open') return t('rides.nobodyYet');
  return t(`rides.ownRide.${seat.state}`, { name: leg.driverName });
}

export const isStillRiding = ({ state }) => ['waiting', 'aboard'].includes(state);

/** A rider's first name, with their family where another rider has the same one. */
export const riderName = ({ name, familyName }) => (familyName ? `${name} (${familyName})` : name);

export const riderNames = (riders) => riders.map(riderName).join(', ');

/** Where a rider stands. Once the leg is over, a mark that was never made is not taken as true. */
export function markWords(leg, { state, stateAt }) {
  const isLeftOpen = leg.state === 'done' && isStillRiding({ state });
  const time = stateAt && rideTime(leg, stateAt);
  return t(`rides.${isLeftOpen ? 'marksLeftOpen' : 'marks'}.${state}`, { time });
}

/** The riders whom a member follows: a guardian their family's, and anyone else only themselves. */
export function ownRiders(leg, { id, role, familyId }) {
  return leg.riders.filter((rider) =>
    role === 'guardian' ? rider.familyId === familyId : rider.memberId === id,
  );
}
