import { fetchStreetTile } from '../../api/region';
import { serverAddress } from '../../api/serverAddress';
import { WEB_FOLDER } from '../../utils/links';

const FOLDER = `${serverAddress}/${WEB_FOLDER}`;

let stylesheet;

/** MapLibre is a third of the browser version, so it is fetched only when a map is shown. */
export async function loadMapLibre() {
  stylesheet ??= document.head.appendChild(
    Object.assign(document.createElement('link'), {
      rel: 'stylesheet',
      href: `${FOLDER}/maplibre-gl.css`,
    }),
  );
  const maplibre = await import(/* @metro-ignore */ `${FOLDER}/maplibre-gl.mjs`);
  maplibre.setWorkerUrl(`${FOLDER}/maplibre-gl-worker.mjs`);
  // Tiles go through the app's own client, which adds the token and keeps it fresh.
  maplibre.addProtocol('streets', async ({ url }, { signal }) => ({
    data: await fetchStreetTile(url.replace('streets://', ''), signal),
  }));
  return maplibre;
}
