import Database from 'better-sqlite3';

// This file holds what the browser's map draws. A shape is `{ layer, type, name, rank, minZoom,
// parts }`. Each part is a flat list of longitudes and latitudes, in ten-millionths of a degree.
// A polygon's outer rings each start with an empty part, and their holes follow them.

export const UNITS_PER_DEGREE = 1e7;

const SCHEMA = `
  pragma journal_mode = off;
  create table shapes (id integer primary key, layer, type, name, rank integer, parts blob);
  create virtual table boxes using rtree(id, minZoom, nextZoom, west, east, south, north);
  begin;
`;

export function createShapeFile(file) {
  const db = new Database(file).exec(SCHEMA);
  const addShape = db.prepare('insert into shapes values (null, ?, ?, ?, ?, ?)');
  const addBox = db.prepare('insert into boxes values (?, ?, ?, ?, ?, ?, ?)');
  return {
    add({ layer, type, name = '', rank = 0, minZoom, parts }) {
      const { lastInsertRowid: id } = addShape.run(layer, type, name, rank, packParts(parts));
      const { west, east, south, north } = boxAround(parts);
      addBox.run(id, minZoom, minZoom + 1, west, east, south, north);
    },
    finish: () => db.exec('commit'),
    close: () => db.close(),
  };
}

/** Gives a function that lists the shapes which touch a box and are drawn at a zoom. */
export function openShapeFile(file) {
  const select = new Database(file, { readonly: true }).prepare(`
    select layer, type, name, rank, minZoom, parts from boxes cross join shapes using (id)
    where minZoom <= @zoom and east >= @west and west <= @east and north >= @south
      and south <= @north and layer = coalesce(@layer, layer)`);
  return (box, zoom, layer = null) =>
    select.all({ ...box, zoom, layer }).map((row) => ({ ...row, parts: unpackParts(row.parts) }));
}

/** The box around some parts, in degrees. */
export function boxAround(parts) {
  const box = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  for (const part of parts) {
    for (let at = 0; at < part.length; at += 2) {
      box.west = Math.min(box.west, part[at] / UNITS_PER_DEGREE);
      box.east = Math.max(box.east, part[at] / UNITS_PER_DEGREE);
      box.south = Math.min(box.south, part[at + 1] / UNITS_PER_DEGREE);
      box.north = Math.max(box.north, part[at + 1] / UNITS_PER_DEGREE);
    }
  }
  return box;
}

/** A part as a list of [lng, lat] in degrees. */
export function positionsOf(part) {
  const positions = [];
  for (let at = 0; at < part.length; at += 2) {
    positions.push([part[at] / UNITS_PER_DEGREE, part[at + 1] / UNITS_PER_DEGREE]);
  }
  return positions;
}

export function packParts(parts) {
  const bytes = Buffer.allocUnsafe(4 * parts.reduce((sum, part) => sum + 1 + part.length, 0));
  let at = 0;
  for (const part of parts) {
    at = bytes.writeInt32LE(part.length, at);
    for (const value of part) at = bytes.writeInt32LE(value, at);
  }
  return bytes;
}

export function unpackParts(bytes) {
  const parts = [];
  let at = 0;
  const next = () => bytes.readInt32LE(4 * at++);
  while (4 * at < bytes.length) parts.push(Array.from({ length: next() }, next));
  return parts;
}
