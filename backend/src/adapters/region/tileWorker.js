import { gzipSync } from 'node:zlib';
import { MAX_STREET_ZOOM } from '@family/common/regionInputs';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Piscina } from 'piscina';
import { openShapeFile, positionsOf } from './shapeFile.js';

const TILE = { extent: 4096, buffer: 64, clip: true };
// A line is drawn for this many zoom levels before there is room for its name.
const UNNAMED_ZOOMS = 3;

let shapesIn;

/** Cuts one gzipped vector tile. It runs on a thread of its own. */
export default function cutTile({ z, x, y }) {
  // Opened inside a task, a damaged file fails that task and not the whole server.
  shapesIn ??= openShapeFile(Piscina.workerData.shapes);
  const features = {};
  for (const shape of withLinesJoined(shapesIn(boxOfTile(z, x, y), z), z)) {
    (features[shape.layer] ??= []).push(featureOf(shape));
  }
  const layers = Object.entries(features).map(([layer, list]) => [
    layer,
    geoJSONToTile({ type: 'FeatureCollection', features: list }, z, x, y, TILE),
  ]);
  return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE.extent }));
}

/** Makes one shape of the many pieces that look alike, which keeps a wide tile small. */
function withLinesJoined(shapes, zoom) {
  const lines = new Map();
  for (const shape of shapes.filter(({ type }) => type === 'line')) {
    const namedFrom = Math.min(MAX_STREET_ZOOM, shape.minZoom + UNNAMED_ZOOMS);
    const name = zoom >= namedFrom ? shape.name : '';
    const key = `${shape.layer} ${shape.rank} ${name}`;
    if (lines.has(key)) lines.get(key).parts.push(...shape.parts);
    else lines.set(key, { ...shape, name });
  }
  return [...shapes.filter(({ type }) => type !== 'line'), ...lines.values()];
}

function boxOfTile(z, x, y) {
  const margin = TILE.buffer / TILE.extent;
  const lngAt = (column) => (column / 2 ** z) * 360 - 180;
  const latAt = (row) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return {
    west: lngAt(x - margin),
    east: lngAt(x + 1 + margin),
    north: latAt(y - margin),
    south: latAt(y + 1 + margin),
  };
}

function featureOf({ layer, type, name, rank, parts }) {
  const properties = { [layer === 'edges' ? 'road_class' : 'rank']: rank, ...(name && { name }) };
  return { type: 'Feature', properties, geometry: geometryOf(type, parts.map(positionsOf)) };
}

function geometryOf(type, parts) {
  if (type === 'point') return { type: 'Point', coordinates: parts[0][0] };
  if (type === 'line') return { type: 'MultiLineString', coordinates: parts };
  const polygons = [];
  for (const ring of parts) {
    if (ring.length === 0) polygons.push([]);
    else polygons.at(-1).push(ring);
  }
  return { type: 'MultiPolygon', coordinates: polygons };
}
