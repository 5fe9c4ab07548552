import { fallbackEtaSec } from '@family/common/geo';
import { SECOND } from '@family/common/time';

const ROUTING_PATIENCE_MS = 5 * SECOND;

// These take `{ lat, lng }` points. None of them rejects, and none takes over 5 s.

/** The driving time between two points. */
export async function estimateEta(ctx, from, to) {
  const roadSec = await askRoads(ctx, (signal) => ctx.region.routeSec(from, to, signal));
  if (roadSec === null) return { etaSec: fallbackEtaSec(from, to), approximate: true };
  return { etaSec: roadSec, approximate: false };
}

/** A table of driving times: `sec[i][j]` is from source i to target j. */
export async function estimateTimes(ctx, sources, targets = sources) {
  const byRoad = await askRoads(ctx, (signal) => ctx.region.routeTable(sources, targets, signal));
  let approximate = false;
  const sec = sources.map((from, row) =>
    targets.map((to, column) => {
      const roadSec = from === to ? 0 : (byRoad?.[row][column] ?? null);
      approximate ||= roadSec === null;
      return roadSec ?? fallbackEtaSec(from, to);
    }),
  );
  return { sec, approximate };
}

/** Gives the routing engine's answer, or null if there is no engine, or it fails or is slow. */
async function askRoads({ region, log }, ask) {
  if (!region.hasRoads) return null;
  const patience = new AbortController();
  let timer;
  const tooSlow = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new DOMException('', 'TimeoutError')), ROUTING_PATIENCE_MS);
  });
  try {
    return await Promise.race([ask(patience.signal), tooSlow]);
  } catch (error) {
    patience.abort();
    // The error's message is left out, because it could quote a position.
    log.warn({ kind: error.name, code: error.code }, 'Routing failed, so an ETA is approximate');
    return null;
  } finally {
    clearTimeout(timer);
  }
}
