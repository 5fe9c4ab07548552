import { pinState } from '@family/common/pinState';
import { t } from '../i18n';
import { formatAgo, formatSince } from './format';

const LOOKS = {
  live: { tone: 'success', icon: 'radio' },
  waiting: { tone: 'info', icon: 'hourglass' },
  resting: { tone: 'accent', icon: 'moon' },
  silent: { tone: 'warning', icon: 'alert-circle', muted: true },
  locationOff: { tone: 'warning', icon: 'location', muted: true },
  notLinked: { tone: 'warning', icon: 'phone-portrait', muted: true },
  signedOut: { tone: 'warning', icon: 'log-out', muted: true },
  noneSharing: { tone: 'warning', icon: 'phone-portrait', muted: true },
  lastKnown: { tone: 'faint', icon: 'cloud-offline', muted: true },
  noPosition: { tone: 'info', icon: 'hourglass' },
  needsConsent: { tone: 'warning', icon: 'shield-half', hidden: true },
  paused: { tone: 'faint', icon: 'pause-circle', hidden: true },
  notSharing: { tone: 'faint', icon: 'eye-off', hidden: true },
};

/** How to show a member. While our own copy is `stale`, nobody is called live or resting. */
export function memberStatus(member, { now, stale }) {
  const known = pinState(member, now);
  const location = LOOKS[known].hidden ? null : member.location;
  const state = stale && location ? 'lastKnown' : known;
  const heardAt = member.tracking?.lastHeardAt ?? location?.recordedAt;
  const since = location && formatSince(state === 'silent' ? heardAt : location.recordedAt, now);
  return {
    ...LOOKS[state],
    state,
    location,
    label: t(`status.${state}.label`, { since }),
    explanation: t(`status.${state}.explanation`),
    updated: location && formatAgo(location.recordedAt, now),
    place: member.currentPlace ? placeStatus(member.currentPlace, LOOKS[state]) : null,
  };
}

/** Someone is "At" a place only while their position can be trusted, and otherwise "Last at" it. */
function placeStatus(place, { muted, hidden }) {
  const isCurrent = !muted && !hidden;
  const label = t(isCurrent ? 'status.atPlace' : 'status.lastAtPlace', { place: place.name });
  return { ...place, isCurrent, label };
}

/** The member's pin for MapCanvas, or null when there is no position to show. */
export function memberPin(member, { location, tone, muted, label, updated }) {
  if (!location) return null;
  const { batteryPct: percent } = location;
  const battery = typeof percent === 'number' && t('member.batteryLevel', { percent });
  return {
    ...location,
    id: member.id,
    title: member.displayName,
    caption: updated,
    status: label,
    tone,
    muted,
    accessibilityLabel: [member.displayName, updated, battery, label].filter(Boolean).join(', '),
  };
}
