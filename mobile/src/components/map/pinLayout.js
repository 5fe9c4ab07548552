import { offsetM } from './geometry';

export const LABEL = { width: 156, height: 42 };
export const DOT_SIZE = 14;
export const MARKER_SIZE = 28;

const UP = -(LABEL.height / 2 + DOT_SIZE - 2);
const ASIDE = LABEL.width / 2 + DOT_SIZE - 2;
const SLID = LABEL.width / 2 - LABEL.height / 2;
const ROW = LABEL.height + 4;

// Where a label's centre may go, in pixels from its dot, best first.
const SLOTS = [
  [0, UP],
  [-SLID, UP],
  [SLID, UP],
  [0, -UP],
  [-ASIDE, 0],
  [ASIDE, 0],
  [-SLID, -UP],
  [SLID, -UP],
  ...[1, 2].flatMap((row) => [
    [0, UP - row * ROW],
    [0, row * ROW - UP],
  ]),
].map(([x, y]) => ({ x, y }));

// Hiding a position is worse than covering as much of a label.
const DOT_WEIGHT = 8;

/**
 * A family is often in one place, so each label takes the `slot` that hides the least and stays
 * in view. Dots never move. `camera` is `{ lat, lng, metresPerPixel, width, height }`.
 */
export function arrangePins(pins, camera) {
  if (!camera) return pins.map((pin) => ({ ...pin, slot: SLOTS[0], zIndex: 1 }));
  const view = { x: 0, y: 0, width: camera.width, height: camera.height };
  const dots = pins.map((pin) => {
    const { east, north } = offsetM(camera, pin);
    const [x, y] = [east / camera.metresPerPixel, -north / camera.metresPerPixel];
    return { x, y, width: DOT_SIZE, height: DOT_SIZE, weight: DOT_WEIGHT };
  });
  const taken = [...dots];

  return pins.map((pin, index) => {
    const dot = dots[index];
    const boxes = SLOTS.map(({ x, y }) => ({ ...LABEL, x: dot.x + x, y: dot.y + y, weight: 1 }));
    const costs = boxes.map((box) => {
      const hidden = taken.reduce((sum, other) => sum + other.weight * sharedArea(box, other), 0);
      const inView = sharedArea(dot, view) > 0 ? sharedArea(box, view) : 0;
      return Math.round(hidden - inView);
    });
    const best = costs.indexOf(Math.min(...costs));
    taken.push(boxes[best]);
    // Near labels are drawn over the stems of far ones.
    return { ...pin, slot: SLOTS[best], zIndex: SLOTS.length - best };
  });
}

/** The smallest box around a dot and its label, with where the dot is inside it. */
export function pinFrame({ x, y }) {
  const [width, dotX] = span(x, LABEL.width);
  const [height, dotY] = span(y, LABEL.height);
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
