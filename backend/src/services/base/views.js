import { toIso } from '@family/common/time';

// These turn rows into what the API shows.

export function accountView({ id, email, displayName, recoveryCodeHash, removalReason }) {
  return { id, email, displayName, hasRecoveryCode: recoveryCodeHash !== null, removalReason };
}

export function familyView({ id, name, createdAt }) {
  return { id, name, createdAt: toIso(createdAt) };
}

export function memberView(member) {
  return {
    id: member.id,
    familyId: member.familyId,
    role: member.role,
    displayName: member.displayName,
    birthYear: member.birthYear,
    accountId: member.accountId,
    deviceId: member.deviceId,
    consentStatus: member.consentStatus,
    sharingPaused: Boolean(member.sharingPaused),
    createdAt: toIso(member.createdAt),
  };
}

export function locationView({ lat, lng, accuracyM, batteryPct, recordedAt }) {
  return { lat, lng, accuracyM, batteryPct, recordedAt: toIso(recordedAt) };
}

export function trackingView({ mode, lastHeardAt, permission }) {
  return { mode, lastHeardAt: toIso(lastHeardAt), permission };
}

export function placeView({ id, familyId, name, lat, lng, radiusM }) {
  return { id, familyId, name, lat, lng, radiusM };
}

export function placeEventView({ id, memberId, placeId, placeName, type, at }) {
  return { id, memberId, placeId, placeName, type, at: toIso(at) };
}
