import { readFile } from 'node:fs/promises';
import path from 'node:path';

// Left alone, the engine snaps a point up to 35 km outside the region onto its edge.
const MAX_SNAP_M = 500;
const MAX_WAITING = 200;
// The engine's codes for: unconnected areas, too far apart, no road nearby, no path.
const NO_ROUTE_CODES = new Set([170, 154, 171, 442]);
const UNDRAWN_LAYERS = ['nodes', 'shortcuts', 'access_restrictions'];

/** The engine is an optional dependency, so this is the only place that imports it. */
export function loadEngine() {
  return import('@valhallajs/valhallajs');
}

export async function openRoads(configFile) {
  const { Actor } = await loadEngine();
  const config = JSON.parse(await readFile(configFile, 'utf8'));
  config.mjolnir.tile_dir = path.resolve(path.dirname(configFile), config.mjolnir.tile_dir);
  const actor = new Actor(config);
  const routeLane = createLane();
  const tileLane = createLane();

  return {
    routeSec: (from, to) => routeLane(() => driveSec(actor, [from, to])),
    tile: (z, x, y) =>
      tileLane(() =>
        actor.tile({ tile: { z, x, y }, tile_options: { exclude_layers: UNDRAWN_LAYERS } }),
      ),
  };
}

async function driveSec(actor, points) {
  const locations = points.map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: MAX_SNAP_M }));
  try {
    const { trip } = await actor.route({ locations, costing: 'auto', directions_type: 'none' });
    return Math.round(trip.summary.time);
  } catch (error) {
    if (NO_ROUTE_CODES.has(error.code)) return null;
    throw error;
  }
}

/**
 * Runs calls one at a time. The engine works on Node's four shared threads, which password hashing
 * and file reads also need, so a busy or stuck engine may hold only one for each lane.
 */
function createLane() {
  let last = Promise.resolve();
  let waiting = 0;
  return async (call) => {
    if (waiting >= MAX_WAITING) throw new Error('The routing engine is too busy.');
    waiting += 1;
    const turn = last.then(call);
    last = Promise.allSettled([turn]).then(() => (waiting -= 1));
    return turn;
  };
}
