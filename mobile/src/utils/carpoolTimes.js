import { seenFrom } from '@family/common/legs';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { t } from '../i18n';

// A carpool's times are shown in its own time zone, so that every family reads the same ones.

export function formatInZone(time, pattern, timeZone) {
  return format(time, pattern, { in: tz(timeZone) });
}

export const zoneName = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

export const phoneTimeZone = () => getCalendars()[0].timeZone;

export const formatCarpoolDay = (time, timeZone) => formatInZone(time, 'EEE, MMM d', timeZone);

export const formatLegDay = (leg, timeZone) => formatCarpoolDay(leg.windowStart, timeZone);

export const formatEventStart = (event, timeZone) =>
  formatInZone(event.start, 'EEE, MMM d, p', timeZone);

export const eventLabel = (event, timeZone) =>
  `${event.title}, ${formatEventStart(event, timeZone)}`;

export function formatWindow({ windowStart, windowEnd }, timeZone) {
  return `${formatInZone(windowStart, 'p', timeZone)} – ${formatInZone(windowEnd, 'p', timeZone)}`;
}

/** The times between which a leg's driver is seen. */
export function formatSeenWindow(leg, timeZone) {
  return formatWindow(
    { ...leg, windowStart: seenFrom({ windowStart: Date.parse(leg.windowStart) }) },
    timeZone,
  );
}

export function legLabel(leg, timeZone) {
  return `${t(`legs.directions.${leg.direction}`)}, ${formatLegDay(leg, timeZone)}, ${formatWindow(leg, timeZone)}`;
}
