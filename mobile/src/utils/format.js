import { DAY, HOUR, MINUTE } from '@family/common/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from '../i18n';

// A time is an ISO 8601 string or milliseconds, and is shown in the phone's time zone.

const NEARBY_DAYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

export function formatAgo(time, nowMs) {
  const elapsed = nowMs - new Date(time).getTime();
  if (elapsed < MINUTE) return t('time.justNow');
  if (elapsed < HOUR) return t('time.minutesAgo', { count: Math.floor(elapsed / MINUTE) });
  if (elapsed < DAY) return t('time.hoursAgo', { count: Math.floor(elapsed / HOUR) });
  return t('time.daysAgo', { count: Math.floor(elapsed / DAY) });
}

export function formatTime(time) {
  return format(time, 'p');
}

export function formatDay(time, nowMs) {
  const nearby = NEARBY_DAYS[differenceInCalendarDays(time, nowMs)];
  return nearby ? t(nearby) : format(time, 'EEE, MMM d');
}

export function formatMoment(time, nowMs) {
  return t('time.moment', { day: formatDay(time, nowMs), time: formatTime(time) });
}

/** The shortest form that is still exact after "since": the time alone if it is today. */
export function formatSince(time, nowMs) {
  return differenceInCalendarDays(time, nowMs) === 0 ? formatTime(time) : format(time, 'MMM d, p');
}

export function formatDistance(metres) {
  if (metres < 1000) return t('distance.metres', { count: Math.round(metres) });
  return t('distance.kilometres', { count: Math.round(metres / 100) / 10 });
}
