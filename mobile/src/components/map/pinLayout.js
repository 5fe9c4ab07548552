import { offsetM } from './geometry';

export const TAG = { width: 156, height: 44 };
const AVATAR = { width: 44, height: 44 };
export const DOT_SIZE = 14;
export const MARKER_SIZE = 28;
export const NAME = { maxWidth: 140, height: 20, padding: 8, letterWidth: 7.5 };

const GAP = DOT_SIZE - 2;
const UP = -(TAG.height / 2 + GAP);
// A tag may slide sideways. At 1 or -1, its rounded end is straight over the dot.
const SLIDES = [0, -0.25, 0.25, -0.5, 0.5, -0.75, 0.75, -1, 1];
const NARROWEST_TAG = 120;
const BELOW_NAME = -UP + NAME.height + 6;

// Each list says where something's centre may go, in pixels from its point, best first.
const NAME_SHIFTS = [24, -24, 46, -46];
const AVATAR_SLOTS = [1, 2, 3].flatMap((ring) => {
  const step = AVATAR.width + 2;
  const line = Array.from({ length: 2 * ring + 1 }, (_, index) => index - ring);
  return line
    .flatMap((row) => line.map((column) => [column, row]))
    .filter(([column, row]) => Math.max(Math.abs(column), Math.abs(row)) === ring)
    .map(([column, row]) => ({ x: column * step, y: row * step - GAP, ...AVATAR, isShrunk: true }))
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
});

function tagSlotsOf(pin) {
  const width = tagWidthOf(pin);
  const slides = SLIDES.map((share) => (share * (width - TAG.height)) / 2);
  return [
    ...[UP, -UP].flatMap((y) => slides.map((x) => ({ x, y }))),
    ...[-1, 1].map((side) => ({ x: side * (width / 2 + GAP), y: 0 })),
    ...slides.map((x) => ({ x, y: BELOW_NAME })),
  ].map((slot) => ({ ...slot, width, height: TAG.height }));
}

/** A tag with no battery level to show is only as wide as its name needs. */
function tagWidthOf({ title, batteryPct }) {
  if (!title || typeof batteryPct === 'number') return TAG.width;
  const needed = AVATAR.width + title.length * NAME.letterWidth + 2 * NAME.padding;
  return Math.max(NARROWEST_TAG, Math.min(TAG.width, needed));
}

// Hiding a position or a place's name is worse than covering as much of another pin.
const KEEP_CLEAR = 8;

/**
 * Decides where names and pins are drawn, since a family is often all in one place. Dots never
 * move. Each place's name gets a `shift`, and is left out where another name is in the way. Each
 * pin gets a `slot` for its whole tag, or for its avatar alone where the tag would cover something.
 * `camera` is `{ lat, lng, metresPerPixel, width, height }`, or null until the map has one.
 */
export function arrangeLabels({ pins, places = [], markers = [], coveredCorner }, camera) {
  if (!camera) {
    return {
      pins: pins.map((pin) => ({ ...pin, slot: tagSlotsOf(pin)[0], zIndex: 1 })),
      names: places.map((place) => ({ ...place, shift: NAME_SHIFTS[0] })),
    };
  }
  const view = { x: 0, y: 0, width: camera.width, height: camera.height };
  const dots = pins.map((pin) => squareAt(pin, DOT_SIZE, camera));
  const points = [...dots, ...markers.map((marker) => squareAt(marker, MARKER_SIZE, camera))];
  const names = arrangeNames(places, points, camera);
  const taken = [...points, ...names.map(({ box }) => box)];
  if (coveredCorner) {
    const [x, y] = [
      (view.width - coveredCorner.width) / 2,
      (view.height - coveredCorner.height) / 2,
    ];
    taken.push({ ...coveredCorner, x, y, weight: KEEP_CLEAR });
  }

  const take = (dot, slot) => taken.push(boxAt(dot, slot)) && slot;
  const costAt = (dot) => (slot) => {
    const box = boxAt(dot, slot);
    const outOfView =
      sharedArea(dot, view) > 0 ? box.width * box.height - sharedArea(box, view) : 0;
    return Math.round(covered(box, taken) + outOfView);
  };
  const slots = dots
    .map((dot, at) => {
      const slot = tagSlotsOf(pins[at]).find((tag) => costAt(dot)(tag) === 0);
      return slot && take(dot, slot);
    })
    .map((slot, at) => slot ?? take(dots[at], cheapest(AVATAR_SLOTS, costAt(dots[at]))));

  // Near labels are drawn over the stems of far ones.
  const zIndexOf = (slot) => AVATAR_SLOTS.length - AVATAR_SLOTS.indexOf(slot);
  return {
    pins: pins.map((pin, at) => ({ ...pin, slot: slots[at], zIndex: zIndexOf(slots[at]) })),
    names: names.map(({ box, ...name }) => ({ ...name, zIndex: AVATAR_SLOTS.length + 2 })),
  };
}

function arrangeNames(places, points, camera) {
  const names = [];
  for (const place of places) {
    const width = Math.min(NAME.maxWidth, place.name.length * NAME.letterWidth + 2 * NAME.padding);
    const centre = { ...squareAt(place, NAME.height, camera), width };
    const boxFor = (shift) => ({ ...centre, y: centre.y + shift });
    const free = NAME_SHIFTS.filter((shift) =>
      names.every(({ box }) => sharedArea(boxFor(shift), box) === 0),
    );
    const shift = cheapest(free, (option) => covered(boxFor(option), points));
    if (shift) names.push({ ...place, shift, box: boxFor(shift) });
  }
  return names;
}

function cheapest(options, costOf) {
  const costs = options.map(costOf);
  return options[costs.indexOf(Math.min(...costs))];
}

function squareAt(point, size, camera) {
  const { east, north } = offsetM(camera, point);
  const [x, y] = [east / camera.metresPerPixel, -north / camera.metresPerPixel];
  return { x, y, width: size, height: size, weight: KEEP_CLEAR };
}

function boxAt(dot, slot) {
  return { ...slot, x: dot.x + slot.x, y: dot.y + slot.y, weight: 1 };
}

function covered(box, others) {
  return others.reduce((sum, other) => sum + other.weight * sharedArea(box, other), 0);
}

/** The smallest box around a dot and its label, with where the dot is inside it. */
export function pinFrame(slot) {
  const [width, dotX] = span(slot.x, slot.width);
  const [height, dotY] = span(slot.y, slot.height);
  return { width, height, dotX, dotY, shift: { x: width / 2 - dotX, y: height / 2 - dotY } };
}

function span(offset, length) {
  const before = Math.max(DOT_SIZE / 2, length / 2 - offset);
  return [before + Math.max(DOT_SIZE / 2, length / 2 + offset), before];
}

function sharedArea(a, b) {
  return sharedLength(a.x, a.width, b.x, b.width) * sharedLength(a.y, a.height, b.y, b.height);
}

function sharedLength(middleA, lengthA, middleB, lengthB) {
  const reach = (lengthA + lengthB) / 2 - Math.abs(middleA - middleB);
  return Math.max(0, Math.min(reach, lengthA, lengthB));
}
