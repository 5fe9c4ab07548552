import { destination } from '@family/common/geo';

const METRES_PER_DEGREE = 111195;
const LEAST_FIT_RADIUS_M = 250;
const OUTLINE_CORNERS = 64;

/** The box around some points and circles, never so small that the streets around are lost. */
export function boundsAround(targets) {
  if (targets.length === 0) return null;
  const box = { south: 90, north: -90, west: Infinity, east: -Infinity };
  for (const { lat, lng, radiusM = 0 } of targets) {
    const reachM = Math.max(radiusM, LEAST_FIT_RADIUS_M);
    const latReach = reachM / METRES_PER_DEGREE;
    const lngReach = Math.min(180, reachM / metresAcross(1, lat));
    const middle = lngNear(lng, targets[0].lng);
    box.south = Math.max(-90, Math.min(box.south, lat - latReach));
    box.north = Math.min(90, Math.max(box.north, lat + latReach));
    box.west = Math.min(box.west, middle - lngReach);
    box.east = Math.max(box.east, middle + lngReach);
  }
  return box;
}

/** A circle as a closed ring of [lng, lat]. */
export function outlineOf(circle) {
  return Array.from({ length: OUTLINE_CORNERS + 1 }, (_, corner) => {
    const bearing = (corner % OUTLINE_CORNERS) * (360 / OUTLINE_CORNERS);
    const { lat, lng } = destination(circle, circle.radiusM, bearing);
    return [lngNear(lng, circle.lng), lat];
  });
}

export function metresAcross(lngDegrees, lat) {
  return lngDegrees * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** How far east and north a nearby point is. */
export function offsetM(from, to) {
  return {
    east: metresAcross(lngNear(to.lng, from.lng) - from.lng, from.lat),
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** The longest round distance that fits in `maxPixels`. */
export function scaleStep(metresPerPixel, maxPixels) {
  const most = metresPerPixel * maxPixels;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * [5, 2, 1].find((step) => step * power <= most);
  return { metres, pixels: metres / metresPerPixel };
}

// The same meridian, written so that shapes do not tear at the date line.
function lngNear(lng, reference) {
  return lng + 360 * Math.round((reference - lng) / 360);
}
