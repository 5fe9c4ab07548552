import { outlineOf } from './geometry';
import { PATH_WIDTH } from './scene';

const DISC_OPACITY = 0.14;

/** The browser map's whole MapLibre style: any streets, then the circles and paths. */
export function webStyle(colors, streets, discs, lines) {
  const paths = lines.map(({ points, dashed = false }) => ({
    type: 'Feature',
    properties: { dashed },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  }));
  const features = discs.map((disc) => ({
    type: 'Feature',
    properties: { color: disc.color, outline: disc.outline },
    geometry: { type: 'Polygon', coordinates: [outlineOf(disc)] },
  }));
  return {
    version: 8,
    sources: {
      ...streets?.sources,
      discs: { type: 'geojson', tolerance: 0, data: { type: 'FeatureCollection', features } },
      paths: { type: 'geojson', data: { type: 'FeatureCollection', features: paths } },
    },
    layers: [
      ...(streets?.layers ?? []),
      {
        id: 'disc-fill',
        type: 'fill',
        source: 'discs',
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': DISC_OPACITY },
      },
      {
        id: 'disc-outline',
        type: 'line',
        source: 'discs',
        paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'outline'] },
      },
      ...[false, true].map((dashed) => ({
        id: dashed ? 'dashed-paths' : 'paths',
        type: 'line',
        source: 'paths',
        filter: ['==', ['get', 'dashed'], dashed],
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.info,
          'line-width': PATH_WIDTH,
          ...(dashed && { 'line-dasharray': [1, 2] }),
        },
      })),
    ],
  };
}
