import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

// Left alone, the engine snaps a point up to 35 km outside the region onto its edge.
const MAX_SNAP_M = 500;
const MAX_WAITING = 200;
// These are the engine's codes for unconnected areas, too far apart, no road nearby and no path.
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
  const slowLane = createLane();

  return {
    /** Seconds by road, or null where the region has no road between the two points. */
    routeSec: (from, to, signal) => routeLane(() => driveSec(actor, [from, to]), signal),
    /** The same from each source to each target, as rows and columns. */
    routeTable: (sources, targets, signal) =>
      slowLane(() => driveTable(actor, sources, targets), signal),
    roadTile: (tile) =>
      slowLane(() => actor.tile({ tile, tile_options: { exclude_layers: UNDRAWN_LAYERS } })),
  };
}

function locationOf({ lat, lng }) {
  return { lat, lon: lng, search_cutoff: MAX_SNAP_M };
}

function nullIfNoRoute(error) {
  if (NO_ROUTE_CODES.has(error.code)) return null;
  throw error;
}

async function driveSec(actor, points) {
  const route = await actor
    .route({ locations: points.map(locationOf), costing: 'auto', directions_type: 'none' })
    .catch(nullIfNoRoute);
  return route && Math.round(route.trip.summary.time);
}

async function driveTable(actor, sources, targets) {
  // The engine refuses a whole table for one point with no road, so such points are left out.
  const from = await thoseNearRoads(actor, sources);
  const to = targets === sources ? from : await thoseNearRoads(actor, targets);
  if (from.length === 0 || to.length === 0) return null;
  const ends = { sources: from.map(locationOf), targets: to.map(locationOf) };
  const table = await actor
    .matrix({ ...ends, costing: 'auto', verbose: false })
    .catch(nullIfNoRoute);
  if (!table) return null;
  return sources.map((source) => {
    const row = table.sources_to_targets.durations[from.indexOf(source)];
    return targets.map((target) => row?.[to.indexOf(target)] ?? null);
  });
}

async function thoseNearRoads(actor, points) {
  if (points.length === 0) return [];
  const located = await actor.locate({ locations: points.map(locationOf), costing: 'auto' });
  return points.filter((point, index) => located[index].edges?.length > 0);
}

/**
 * Runs calls one at a time. The engine works on Node's four shared threads, which password hashing
 * and file reads also need, so a busy or stuck engine may hold only one for each lane. A call is
 * skipped if its `signal` says that nobody is waiting for it any more.
 */
function createLane() {
  const inTurn = pLimit(1);
  return async (call, signal) => {
    if (inTurn.pendingCount >= MAX_WAITING) throw new Error('The routing engine is too busy.');
    return inTurn(() => {
      signal?.throwIfAborted();
      return call();
    });
  };
}
