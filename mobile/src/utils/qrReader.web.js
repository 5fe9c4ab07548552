import { WEB_FOLDER } from './links';

const overrides = { locateFile: (name) => `/${WEB_FOLDER}/${name}` };

/** Has the reader come from our own server, where it would otherwise use a CDN. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
