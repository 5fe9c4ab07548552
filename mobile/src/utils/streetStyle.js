import { MAX_STREET_ZOOM } from '@family/common/regionInputs';
import { addProtocol } from 'maplibre-gl';
import { logFailure } from '../api/logFailure';
import { fetchHasStreets, fetchStreetTile } from '../api/region';
import { streetColors } from '../theme/streetColors';

const CREDIT =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap contributors</a>';
const FIRST_ZOOM = 7;

// The routing engine ranks roads from 0, a motorway, to 7, a service road. Widths are at zoom 14.
const ROAD_GROUPS = [
  { name: 'minor', classes: [5, 6, 7], width: 1.5 },
  { name: 'main', classes: [2, 3, 4], width: 3 },
  { name: 'highway', classes: [0, 1], width: 4 },
];

// Tiles go through the app's own client, which adds the token and keeps it fresh.
addProtocol('street-tile', async ({ url }, { signal }) => ({
  data: await fetchStreetTile(url.replace('street-tile://', ''), signal),
}));

addProtocol('street-source', async () => {
  const hasStreets = await fetchHasStreets().catch((error) => {
    logFailure('ask about streets')(error);
    // Tiles are then tried as the map moves, so streets return with the connection.
    return true;
  });
  const source = { tiles: ['street-tile://{z}/{x}/{y}'], maxzoom: MAX_STREET_ZOOM };
  // A first zoom beyond any map's last one means that no tile is ever asked for.
  const extent = hasStreets ? { minzoom: FIRST_ZOOM, attribution: CREDIT } : { minzoom: 30 };
  return { data: { ...source, ...extent } };
});

/** The MapLibre sources and layers that draw our own backend's streets. For the browser only. */
export function streetStyle(isDark) {
  const colors = isDark ? streetColors.dark : streetColors.light;
  return {
    sources: { streets: { type: 'vector', url: 'street-source://' } },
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
