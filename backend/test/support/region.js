import { copyFile } from 'node:fs/promises';
import { installCachedRegion } from '../../made-up-town/regionCache.js';
import { fieldFile } from './fieldData.js';

export const VADUZ = { lat: 47.141, lng: 9.5215 };
export const MALBUN = { lat: 47.1027, lng: 9.6083 };

/** Puts the region of a real extract in a data folder, before its backend starts. */
export function installSampleRegion(dataDir, name = 'liechtenstein') {
  const extract = fieldFile(`region/${name}.osm.pbf`);
  return installCachedRegion(dataDir, name, (file) => copyFile(extract, file));
}

/** The route of the map tile that holds a point. */
export function tilePathAt({ lat, lng }, zoom) {
  const x = (lng + 180) / 360;
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return `/streets/${zoom}/${Math.floor(x * 2 ** zoom)}/${Math.floor(y * 2 ** zoom)}`;
}
