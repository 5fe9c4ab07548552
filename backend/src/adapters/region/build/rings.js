import { boxAround } from '../shapeFile.js';

const startOf = (part) => `${part[0]},${part[1]}`;
const endOf = (part) => `${part.at(-2)},${part.at(-1)}`;

/** Joins the pieces of an outline and of its holes into a polygon's parts (see shapeFile.js). */
export function polygonFrom(outerPieces, innerPieces) {
  const outers = closedRings(outerPieces).map((ring) => ({
    ring,
    box: boxAround([ring]),
    holes: [],
  }));
  outers.sort((a, b) => a.box.east - a.box.west - (b.box.east - b.box.west));
  for (const hole of closedRings(innerPieces)) {
    const holeBox = boxAround([hole]);
    outers.find(({ box }) => holds(box, holeBox))?.holes.push(hole);
  }
  return outers.flatMap(({ ring, holes }) => [[], ring, ...holes]);
}

function holds(box, { west, east, south, north }) {
  return box.west <= west && box.east >= east && box.south <= south && box.north >= north;
}

/** Pieces come in any order and direction. A ring that the extract's edge cut open is left out. */
function closedRings(pieces) {
  const unused = new Set(pieces);
  const piecesAt = new Map();
  for (const piece of pieces) {
    for (const end of [startOf(piece), endOf(piece)]) {
      piecesAt.set(end, [...(piecesAt.get(end) ?? []), piece]);
    }
  }
  const rings = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (startOf(ring) !== endOf(ring)) {
      const next = piecesAt.get(endOf(ring)).find((piece) => unused.has(piece));
      if (!next) break;
      unused.delete(next);
      extend(ring, next);
    }
    if (startOf(ring) === endOf(ring) && ring.length >= 8) rings.push(ring);
  }
  return rings;
}

function extend(ring, piece) {
  const isForward = startOf(piece) === endOf(ring);
  for (let step = 2; step < piece.length; step += 2) {
    const at = isForward ? step : piece.length - 2 - step;
    ring.push(piece[at], piece[at + 1]);
  }
}
