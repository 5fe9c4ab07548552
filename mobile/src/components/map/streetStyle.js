import { MAX_STREET_ZOOM } from '@family/common/regionInputs';
import { fetchHasStreets } from '../../api/region';
import { streetColors } from '../../theme/streetColors';

const SOURCE = {
  type: 'vector',
  tiles: ['streets://{z}/{x}/{y}'],
  minzoom: 7,
  maxzoom: MAX_STREET_ZOOM,
  attribution:
    '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap contributors</a>',
};

// The routing engine ranks roads from 0, a motorway, to 7, a service road. Widths are at zoom 14.
const ROAD_GROUPS = [
  { name: 'minor', classes: [5, 6, 7], width: 1.5 },
  { name: 'main', classes: [2, 3, 4], width: 3 },
  { name: 'highway', classes: [0, 1], width: 4 },
];

/** The MapLibre sources and layers that draw our own backend's streets, or null if it has none. */
export async function loadStreetStyle(isDark) {
  if (!(await fetchHasStreets())) return null;
  const colors = isDark ? streetColors.dark : streetColors.light;
  return {
    sources: { streets: SOURCE },
    layers: ROAD_GROUPS.map(({ name, classes, width }) => ({
      id: `streets-${name}`,
      type: 'line',
      source: 'streets',
      'source-layer': 'edges',
      filter: ['in', ['get', 'road_class'], ['literal', classes]],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors[name],
        'line-width': [
          'interpolate',
          ['exponential', 1.5],
          ['zoom'],
          9,
          width / 3,
          14,
          width,
          18,
          width * 6,
        ],
      },
    })),
  };
}
