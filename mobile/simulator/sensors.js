import { destination } from '@family/common/geo';
import { SECOND } from '@family/common/time';
import { between } from './random.js';

export const FIRST_GPS_FIX_MS = 10 * SECOND;
export const NETWORK_FIX_MS = 2 * SECOND;

const ACCURACY_M = { gps: [5, 15], wifi: [20, 65], cell: [500, 1500], approximate: [2000, 5000] };
const UNKNOWN_SPEED = { ios: -1, android: 0 };
const SPEED_ERROR_MPS = 0.5;
// A reported accuracy is the radius that holds 68% of fixes: 1.51 standard deviations in a plane.
const ACCURACY_IN_DEVIATIONS = 1.51;

/** Where the phone seems to be, from 'gps', 'wifi' or 'network' (Wi-Fi, or at times only cell). */
export function sense(phone, source) {
  const { random } = phone;
  let kind = source;
  if (source === 'network') kind = random() < phone.cellOnlyShare ? 'cell' : 'wifi';
  if (phone.permission === 'approximate') kind = 'approximate';
  const accuracyM = Math.round(between(random, ...ACCURACY_M[kind]));
  const errorM = (accuracyM / ACCURACY_IN_DEVIATIONS) * Math.sqrt(-2 * Math.log(1 - random()));
  const fix = { ...destination(phone.position, errorM, random() * 360), accuracyM };
  if (kind !== 'gps') return fix;
  const speedMps = phone.speedMps + between(random, -SPEED_ERROR_MPS, SPEED_ERROR_MPS);
  return { ...fix, speedMps: Math.max(speedMps, 0) };
}

/** A fix as expo-location hands it over. */
export function toLocationObject(phone, { lat, lng, accuracyM, speedMps }) {
  const speed = speedMps ?? UNKNOWN_SPEED[phone.platform];
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed },
    timestamp: phone.now() + phone.fixDateOffsetMs + (phone.platform === 'ios' ? 0.25 : 0),
  };
}
