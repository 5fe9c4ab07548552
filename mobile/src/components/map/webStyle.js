import { outlineOf } from './geometry';
import { PATH_WIDTH } from './scene';

const DISC_OPACITY = 0.14;

/** The browser map's whole MapLibre style: any streets, then the circles and paths. */
export function webStyle(colors, streets, discs, lines) {
  const coordinates = lines.map((points) => points.map(({ lat, lng }) => [lng, lat]));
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
      paths: { type: 'geojson', data: { type: 'MultiLineString', coordinates } },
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
      {
        id: 'paths',
        type: 'line',
        source: 'paths',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors.info, 'line-width': PATH_WIDTH },
      },
    ],
  };
}
