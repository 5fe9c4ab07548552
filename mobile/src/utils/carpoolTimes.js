import { LEG_LEAD_MS } from '@family/common/limits';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { t } from '../i18n';

// A carpool's times are shown in its own time zone, so that every family reads the same ones.

export function formatInZone(time, pattern, timeZone) {
  return format(time, pattern, { in: tz(timeZone) });
}

export const zoneName = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

export const phoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export function formatLegDay({ windowStart }, timeZone) {
  return formatInZone(windowStart, 'EEE, MMM d', timeZone);
}

export function formatWindow({ windowStart, windowEnd }, timeZone) {
  return `${formatInZone(windowStart, 'p', timeZone)} – ${formatInZone(windowEnd, 'p', timeZone)}`;
}

/** The times between which a leg's driver is seen. */
export function formatSeenWindow(leg, timeZone) {
  return formatWindow({ ...leg, windowStart: Date.parse(leg.windowStart) - LEG_LEAD_MS }, timeZone);
}

export function legLabel(leg, timeZone) {
  return `${t(`legs.directions.${leg.direction}`)}, ${formatLegDay(leg, timeZone)}, ${formatWindow(leg, timeZone)}`;
}
