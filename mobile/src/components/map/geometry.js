import { destination } from '@family/common/geo';

const METRES_PER_DEGREE = 111195;
const LEAST_FIT_RADIUS_M = 250;
const OUTLINE_CORNERS = 64;

export const PIN_SIZE = { width: 144, height: 42, stem: 5, dot: 14 };

// Where a label may go, nearest first: above its dot, below it, then further out each way.
const LABEL_SLOTS = [0, 1, 2].flatMap((step) =>
  [false, true].map((below) => ({ below, lift: step * (PIN_SIZE.height + 4) })),
);

/** The box around some points and circles, never so small that the streets around are lost. */
export function boundsAround(targets) {
  if (targets.length === 0) return null;
  const edges = targets.flatMap((target) => {
    const reachM = Math.max(target.radiusM ?? 0, LEAST_FIT_RADIUS_M);
    return [0, 90, 180, 270].map((bearing) => destination(target, reachM, bearing));
  });
  const lats = edges.map(({ lat }) => lat);
  const lngs = edges.map(({ lng }) => lngNear(lng, targets[0].lng));
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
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

/**
 * A family is often in one place, so each label takes the nearest slot that hides no other label
 * or dot: `below` its own dot or not, and `lift` pixels further out. The dot never moves.
 */
export function arrangePins(pins, metresPerPixel) {
  const dots = pins.map(({ lat, lng }) => ({
    x: metresAcross(lngNear(lng, pins[0].lng) - pins[0].lng, pins[0].lat) / metresPerPixel,
    y: ((lat - pins[0].lat) * METRES_PER_DEGREE) / metresPerPixel,
    width: PIN_SIZE.dot,
    height: PIN_SIZE.dot,
  }));
  const taken = [...dots];
  const arranged = [];
  const northFirst = [...pins.keys()].sort((a, b) => pins[b].lat - pins[a].lat);
  for (const index of northFirst) {
    const isFree = (slot) => !taken.some((box) => overlap(box, labelBox(dots[index], slot)));
    const slot = LABEL_SLOTS.find(isFree) ?? LABEL_SLOTS[0];
    taken.push(labelBox(dots[index], slot));
    // Near labels are drawn over the stems of far ones.
    const zIndex = LABEL_SLOTS.length - LABEL_SLOTS.indexOf(slot);
    arranged[index] = { ...pins[index], ...slot, zIndex };
  }
  return arranged;
}

/** A drawn pin's height, and how far down it shifts from centred to put its dot on the position. */
export function pinFrame({ below, lift }) {
  const height = PIN_SIZE.height + PIN_SIZE.stem + lift + PIN_SIZE.dot;
  const shift = (height - PIN_SIZE.dot) / 2;
  return { height, shift: below ? shift : -shift };
}

function labelBox({ x, y }, { below, lift }) {
  const { width, height, stem, dot } = PIN_SIZE;
  const reach = dot / 2 + stem + lift + height / 2;
  return { x, y: below ? y - reach : y + reach, width, height };
}

function overlap(a, b) {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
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
