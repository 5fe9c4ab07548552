import { fetchStreetTile } from '../../api/region';
import { WEB_FOLDER } from '../../utils/links';

const FOLDER = `${window.location.origin}/${WEB_FOLDER}`;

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
  maplibre.addProtocol('streets', loadTile);
  return maplibre;
}

/** Tiles go through the app's own client, which adds the token and keeps it fresh. */
async function loadTile({ url }, { signal }) {
  try {
    return { data: await fetchStreetTile(url.replace('streets://', ''), signal) };
  } catch ({ message }) {
    // MapLibre copies a failure to its worker, field by field. The error for a cancelled request
    // holds the request's settings, an object with no constructor, on which that copying throws.
    throw Object.assign(new Error(message), signal.aborted && { name: 'AbortError' });
  }
}
