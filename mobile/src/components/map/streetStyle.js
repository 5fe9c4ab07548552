import { MAX_STREET_ZOOM, MIN_STREET_ZOOM } from '@family/common/regionInputs';
import { fonts } from '../../theme';

const SOURCE = {
  type: 'vector',
  tiles: ['streets://{z}/{x}/{y}'],
  minzoom: MIN_STREET_ZOOM,
  maxzoom: MAX_STREET_ZOOM,
  attribution:
    '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap contributors</a>',
};

// Roads are ranked from 0, a motorway, to 7, a service road. Widths are in pixels at zoom 14.
const ROAD_GROUPS = [
  { color: 'street', classes: [7], width: 1, namedFrom: 15 },
  { color: 'street', classes: [5, 6], width: 2.2, namedFrom: 13 },
  { color: 'mainStreet', classes: [2, 3, 4], width: 3.6, namedFrom: 11 },
  { color: 'highway', classes: [0, 1], width: 5, namedFrom: 9 },
];
const ROUND = { 'line-cap': 'round', 'line-join': 'round' };
// Names repeat often enough for a small map, such as a form's, to show some of them whole.
const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 150 };

/** The MapLibre sources and layers that draw our own backend's tiles in the theme's map colours. */
export function streetStyle(colors) {
  const area = (name) => ({
    id: name,
    type: 'fill',
    'source-layer': name,
    paint: { 'fill-color': colors[name] },
  });
  const roads = (classes) => ['in', ['get', 'road_class'], ['literal', classes]];
  const layers = [
    ...['parks', 'schools', 'water'].map(area),
    lines('waterways', colors.water, widthAt14(['match', ['get', 'rank'], 0, 8, 1, 4, 1.5])),
    ...ROAD_GROUPS.map(({ color, classes, width }) => ({
      ...lines('edges', colors[color], widthAt14(width)),
      id: `roads-${classes[0]}`,
      filter: roads(classes),
    })),
    names('waterways', colors, colors.waterName, ALONG_LINE),
    ...ROAD_GROUPS.map(({ classes, namedFrom }) => ({
      ...names('edges', colors, colors.streetName, ALONG_LINE),
      id: `road-names-${classes[0]}`,
      filter: roads(classes),
      minzoom: namedFrom,
    })),
    names('names', colors, colors.areaName, { 'text-max-width': 8 }),
    names('towns', colors, colors.townName, {
      'text-size': ['match', ['get', 'rank'], 0, 16, 1, 14, 12],
      'symbol-sort-key': ['get', 'rank'],
      'text-padding': 8,
    }),
  ];
  return {
    sources: { streets: SOURCE },
    layers: layers.map((layer) => ({ ...layer, source: 'streets' })),
  };
}

function widthAt14(pixels) {
  const times = (factor) => ['*', pixels, factor];
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    9,
    times(0.36),
    14,
    times(1),
    18,
    times(6),
  ];
}

function lines(layer, color, width) {
  const paint = { 'line-color': color, 'line-width': width };
  return { id: layer, type: 'line', 'source-layer': layer, layout: ROUND, paint };
}

// The style names no glyph server, so MapLibre draws the letters itself, from the app's own font.
function names(layer, colors, color, layout) {
  return {
    id: `${layer}-names`,
    type: 'symbol',
    'source-layer': layer,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 11,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  };
}
