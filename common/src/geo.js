const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;
const FALLBACK_SPEED_M_PER_SEC = 40000 / 3600;

/** Great-circle distance between two `{ lat, lng }` points. */
export function distanceM(from, to) {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine =
    northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A receiver that has no position reports exactly 0, 0. */
export function isRealPosition({ lat, lng }) {
  return lat !== 0 || lng !== 0;
}

/** The point `metres` away along a compass bearing. */
export function destination(from, metres, bearingDeg) {
  const arc = metres / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS;
  const fromLat = from.lat * RADIANS;
  const lat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(lat),
  );
  return { lat: lat / RADIANS, lng: ((from.lng + turn / RADIANS + 540) % 360) - 180 };
}

/** The ETA used when no road route is to be had: a straight line at 40 km/h. */
export function fallbackEtaSec(from, to) {
  return Math.round(distanceM(from, to) / FALLBACK_SPEED_M_PER_SEC);
}
