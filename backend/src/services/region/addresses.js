import { distanceM } from '@family/common/geo';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { listStates } from '../../models/trackingStates.js';
import { keptFix } from '../visibility/visibility.js';

const HOUSE_ACCURACY_M = 50;
const STREET_ACCURACY_M = 500;
const MAX_SEARCH_CENTRES = 6;
const CENTRES_APART_M = 3000;

/** Searches around the caller's own position and their family's places. */
export async function searchAddresses(ctx, caller, text) {
  const results = await askAddresses(ctx, async () =>
    ctx.region.search(text, await pointsOfCaller(ctx, caller), askerOf(caller)),
  );
  return { available: results !== null, results: results ?? [] };
}

/** No other member's position is used, since the order of the results would give it away. */
async function pointsOfCaller(ctx, { memberId, familyId }) {
  if (!memberId) return [];
  const [state] = await listStates(ctx.db, [memberId]);
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [familyId] });
  const centres = [];
  for (const { lat, lng } of [state && keptFix(state, ctx.clock.now()), ...places].filter(
    Boolean,
  )) {
    const isNew = centres.every((centre) => distanceM(centre, { lat, lng }) > CENTRES_APART_M);
    if (isNew) centres.push({ lat, lng });
  }
  return centres.slice(0, MAX_SEARCH_CENTRES);
}

/** The region takes turns between askers, and all the devices of an account are one asker. */
export function askerOf({ accountId, deviceId }) {
  return accountId ?? deviceId;
}

/**
 * Says where each `{ lat, lng, accuracyM }` is, or gives null for it. A point with no `accuracyM`
 * key is exact, such as one picked on the map. A null or 0 there means a fix of unknown accuracy.
 */
export async function describePoints(ctx, points, caller) {
  const questions = points.map(({ lat, lng, accuracyM }) => ({
    lat,
    lng,
    detail: detailFor(accuracyM),
  }));
  const labels = await askAddresses(ctx, () =>
    ctx.region.describe(questions, caller && askerOf(caller)),
  );
  return labels ?? points.map(() => null);
}

function detailFor(accuracyM) {
  if (accuracyM === undefined || (accuracyM > 0 && accuracyM <= HOUSE_ACCURACY_M)) return 'house';
  return accuracyM > STREET_ACCURACY_M ? 'town' : 'street';
}

/** The one house or named place that `text` can mean around `near`, or null if there is doubt. */
export function findClearMatch(ctx, text, near) {
  const points = near ? [{ lat: near.lat, lng: near.lng }] : [];
  return askAddresses(ctx, () => ctx.region.clearMatch(text, points));
}

/** Gives null when there is no region, or when the lookup fails or misses its deadline. */
async function askAddresses({ region, log }, ask) {
  if (!region.hasAddresses) return null;
  try {
    return await ask();
  } catch (error) {
    // The error's message is left out, because it could quote the address.
    log.warn({ kind: error.name, code: error.code }, 'An address lookup failed');
    return null;
  }
}
