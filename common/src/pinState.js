import { LONGEST_HEALTHY_SILENCE_MS } from './heartbeat.js';
import { SECOND } from './time.js';

// A live phone reports every 15 seconds, so this allows for three missed reports.
const LIVE_FIX_MS = 50 * SECOND;

/**
 * What a viewer can honestly be told about a member from `GET /members`: one of notSharing,
 * needsConsent, paused, notLinked, signedOut, locationOff, noneSharing, noPosition, live, silent,
 * waiting or resting.
 */
export function pinState(member, nowMs) {
  const { canSee, consentStatus, sharingPaused, missingDevice, location, tracking } = member;
  if (!canSee.live) return 'notSharing';
  if (consentStatus === 'pending' || consentStatus === 'failed') return 'needsConsent';
  if (sharingPaused) return 'paused';
  if (missingDevice === 'notLinked' || missingDevice === 'signedOut') return missingDevice;
  if (['denied', 'servicesOff'].includes(tracking?.permission)) return 'locationOff';
  if (missingDevice === 'noneSharing') return missingDevice;
  if (!location) return 'noPosition';
  const wanted = tracking?.mode === 'live';
  if (wanted && nowMs - Date.parse(location.recordedAt) <= LIVE_FIX_MS) return 'live';
  if (nowMs - Date.parse(tracking?.lastHeardAt ?? location.recordedAt) > LONGEST_HEALTHY_SILENCE_MS)
    return 'silent';
  return wanted ? 'waiting' : 'resting';
}
