import { MINUTE } from '@family/common/time';
import { t } from '../i18n';
import { formatEta } from './eta';
import { formatAgo, formatTime } from './format';

const ETA_GOES_STALE_MS = 2 * MINUTE;
const TONES = { active: 'accent', arrived: 'success', cancelled: 'warning', expired: 'warning' };

/** A pickup as its driver or its rider reads it: `{ title, status, detail, tone }`. */
export function pickupWords(pickup, memberId, now) {
  const side = pickup.driverMemberId === memberId ? 'driver' : 'rider';
  const name = side === 'driver' ? pickup.riderName : pickup.driverName;
  const titleKey = pickup.state === 'active' ? 'activeTitle' : 'endedTitle';
  return {
    title: t(`pickup.${side}.${titleKey}`, { name }),
    status: statusOf(pickup, side, name, now),
    detail: detailOf(pickup),
    tone: TONES[pickup.state],
  };
}

function detailOf({ state, placeName, endedAt }) {
  if (state !== 'active') return t('pickup.endedAt', { time: formatTime(endedAt) });
  return placeName && t('pickup.meetingAt', { place: placeName });
}

function statusOf({ state, lastEtaSec, approximate, etaAt, target }, side, name, now) {
  if (state !== 'active') return t(`pickup.states.${state}`);
  if (lastEtaSec === null)
    return t(`pickup.${side}.${target ? 'noDriverFix' : 'noTarget'}`, { name });
  const eta = formatEta(lastEtaSec, approximate);
  return now - Date.parse(etaAt) < ETA_GOES_STALE_MS
    ? eta
    : t('pickup.oldEta', { eta, ago: formatAgo(etaAt, now) });
}
