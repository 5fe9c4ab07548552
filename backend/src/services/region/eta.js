import { fallbackEtaSec } from '@family/common/geo';
import { SECOND } from '@family/common/time';

const ROUTING_PATIENCE_MS = 5 * SECOND;

/** Driving time between two `{ lat, lng }` points. It never rejects, and never takes over 5 s. */
export async function estimateEta(ctx, from, to) {
  const roadSec = ctx.region.hasRoads ? await roadSecOrNull(ctx, from, to) : null;
  if (roadSec === null) return { etaSec: fallbackEtaSec(from, to), approximate: true };
  return { etaSec: roadSec, approximate: false };
}

async function roadSecOrNull({ region, log }, from, to) {
  let timer;
  const tooSlow = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new DOMException('', 'TimeoutError')), ROUTING_PATIENCE_MS);
  });
  try {
    return await Promise.race([region.routeSec(from, to), tooSlow]);
  } catch (error) {
    // Not the message, which could quote a position.
    log.warn({ kind: error.name, code: error.code }, 'Routing failed, so an ETA is approximate');
    return null;
  } finally {
    clearTimeout(timer);
  }
}
