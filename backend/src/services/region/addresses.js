const HOUSE_ACCURACY_M = 50;
const STREET_ACCURACY_M = 500;

/**
 * Says where each `{ lat, lng, accuracyM }` is, or gives null for it. A point with no `accuracyM`
 * key is exact, such as one picked on the map. A null or 0 there means a fix of unknown accuracy.
 */
export async function describePoints(ctx, points) {
  const questions = points.map(({ lat, lng, accuracyM }) => ({
    lat,
    lng,
    detail: detailFor(accuracyM),
  }));
  const labels = await askAddresses(ctx, () => ctx.region.describe(questions));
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
