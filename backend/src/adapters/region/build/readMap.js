import path from 'node:path';
import Database from 'better-sqlite3';
import {
  boxAround,
  createShapeFile,
  packParts,
  UNITS_PER_DEGREE,
  unpackParts,
} from '../shapeFile.js';
import { areaLayerOf, areaShapes, isTown, lineShapes, townLabel } from './drawn.js';
import { readExtract } from './extract.js';
import { createNodeStore } from './nodeStore.js';
import { polygonFrom } from './rings.js';
import { entriesOf } from './searchable.js';

const WAYS_SCHEMA = `
  pragma journal_mode = off;
  pragma synchronous = off;
  create table ways (id integer primary key, parts blob);
  begin;
`;

/**
 * Reads an extract once. It writes what the map draws to `shapesFile`, and calls
 * `onEntry(entry, lat, lng)` for everything that can be searched for.
 */
export async function readMap({ extract, shapesFile, scratchFolder, onEntry, onProgress }) {
  const nodes = createNodeStore(path.join(scratchFolder, 'nodes'));
  const ways = new Database(path.join(scratchFolder, 'ways.sqlite')).exec(WAYS_SCHEMA);
  const shapes = createShapeFile(shapesFile);
  try {
    const readers = createReaders({ nodes, ways, shapes, onEntry });
    const relations = [];
    await readExtract(extract, (elements, fraction) => {
      for (const element of elements) {
        if (element.type !== 'relation') readers[element.type](element);
        else if (element.tags && (areaLayerOf(element.tags) || entriesOf(element).length > 0)) {
          relations.push(element);
        }
      }
      onProgress(fraction);
    });
    // Some extracts list relations before the ways that they are made of.
    relations.forEach(readers.relation);
    shapes.finish();
  } finally {
    [nodes, ways, shapes].forEach((store) => store.close());
  }
}

/** A way is placed by its nodes and a relation by its ways, so each is kept for the next. */
function createReaders({ nodes, ways, shapes, onEntry }) {
  const keepWay = ways.prepare('insert into ways values (?, ?)');
  const keptWay = ways.prepare('select parts from ways where id = ?').pluck();

  function addEntries(entries, [lng, lat]) {
    for (const entry of entries) onEntry(entry, lat / UNITS_PER_DEGREE, lng / UNITS_PER_DEGREE);
  }

  function piecesOf(members, isInner) {
    return members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
      .flatMap(({ ref }) => unpackParts(keptWay.get(ref) ?? []));
  }

  return {
    node(node) {
      const position = [inUnits(node.lon), inUnits(node.lat)];
      nodes.add(node.id, position[0], position[1]);
      if (!node.tags) return;
      addEntries(entriesOf(node), position);
      if (node.tags.name && isTown(node.tags)) shapes.add(townLabel(node.tags, position));
    },

    way({ type, id, refs, tags = {} }) {
      const entries = entriesOf({ type, tags });
      // Most ways are buildings with no name or address, and the map does not draw those.
      if (tags.building && entries.length === 0) return;
      const parts = nodes.partsOf(refs);
      if (parts.length === 0) return;
      const isOutline = refs[0] === refs.at(-1);
      const centre = isOutline ? centreOf(parts) : middleOf(parts[0]);
      addEntries(entries, centre);
      if (!tags.building) keepWay.run(id, packParts(parts));
      lineShapes(tags, parts).forEach(shapes.add);
      if (areaLayerOf(tags)) areaShapes(tags, polygonFrom(parts, []), centre).forEach(shapes.add);
    },

    relation({ type, members, tags }) {
      const outline = piecesOf(members, false);
      if (outline.length === 0) return;
      const centre = centreOf(outline);
      addEntries(entriesOf({ type, tags }), centre);
      if (!areaLayerOf(tags)) return;
      areaShapes(tags, polygonFrom(outline, piecesOf(members, true)), centre).forEach(shapes.add);
    },
  };
}

function inUnits(degrees) {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function centreOf(parts) {
  const { west, east, south, north } = boxAround(parts);
  return [inUnits((west + east) / 2), inUnits((south + north) / 2)];
}

function middleOf(part) {
  const at = 2 * Math.floor(part.length / 4);
  return part.slice(at, at + 2);
}
