import { MAX_STREET_ZOOM, MIN_STREET_ZOOM } from '@family/common/regionInputs';
import { boxAround } from '../shapeFile.js';

// Each value is a rank, where lower is more important, and the first zoom that shows the thing.
// Roads are ranked as the routing engine ranks them, so its tiles and ours share one style.
const table = (rows) => new Map(Object.entries(rows));
const ROADS = table({
  motorway: [0, 6],
  trunk: [1, 6],
  primary: [2, 7],
  secondary: [3, 8],
  tertiary: [4, 8],
  unclassified: [5, 10],
  residential: [6, 10],
  motorway_link: [4, 11],
  trunk_link: [4, 11],
  primary_link: [5, 12],
  secondary_link: [5, 12],
  tertiary_link: [5, 12],
  living_street: [6, 12],
  pedestrian: [7, 13],
  service: [7, 14],
});
const WATERWAYS = table({ coastline: [1, 6], river: [0, 7], canal: [1, 11], stream: [2, 13] });
const TOWNS = table({
  city: [0, 6],
  town: [1, 6],
  village: [2, 8],
  suburb: [3, 11],
  hamlet: [4, 12],
});
const GREEN_LEISURE = ['park', 'pitch', 'playground', 'golf_course', 'recreation_ground'];
const GREEN_LANDUSE = ['recreation_ground', 'village_green', 'cemetery'];
const LEAST_AREA_PIXELS = 4;
const LEAST_NAMED_AREA_PIXELS = 40;

export function isTown(tags) {
  return TOWNS.has(tags.place);
}

export function townLabel(tags, position) {
  const [rank, minZoom] = TOWNS.get(tags.place);
  return { layer: 'towns', type: 'point', name: tags.name, rank, minZoom, parts: [position] };
}

/** The road or waterway that a way draws, in a list that is empty when it draws neither. */
export function lineShapes(tags, parts) {
  const road = tags.area !== 'yes' && ROADS.get(tags.highway);
  const waterway = !tags.tunnel && WATERWAYS.get(tags.waterway ?? tags.natural);
  if (!road && !waterway) return [];
  const [rank, minZoom] = road || waterway;
  const name = tags.name ?? (road ? tags.ref : '');
  return [{ layer: road ? 'edges' : 'waterways', type: 'line', name, rank, minZoom, parts }];
}

export function areaLayerOf({ natural, waterway, landuse, leisure, amenity }) {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return 'water';
  if (GREEN_LEISURE.includes(leisure) || GREEN_LANDUSE.includes(landuse)) return 'parks';
  return amenity === 'school' ? 'schools' : null;
}

/** An area and its name, each shown from the zoom at which the area is large enough for it. */
export function areaShapes(tags, parts, centre) {
  if (parts.length === 0) return [];
  const { west, east, south, north } = boxAround(parts);
  const pixelsAtZoom0 = (512 * Math.sqrt((east - west) * (north - south))) / 360;
  const zoomFor = (pixels) =>
    Math.max(
      MIN_STREET_ZOOM,
      Math.min(MAX_STREET_ZOOM, Math.round(Math.log2(pixels / pixelsAtZoom0))),
    );
  const area = {
    layer: areaLayerOf(tags),
    type: 'polygon',
    minZoom: zoomFor(LEAST_AREA_PIXELS),
    parts,
  };
  // A river is named along its line. The middle of its winding banks is often on dry land.
  if (!tags.name || tags.waterway === 'riverbank' || tags.water === 'river') return [area];
  const minZoom = zoomFor(LEAST_NAMED_AREA_PIXELS);
  return [area, { layer: 'names', type: 'point', name: tags.name, minZoom, parts: [centre] }];
}
