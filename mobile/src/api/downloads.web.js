import { api } from './client';

const addresses = [];

/** The browser keeps a large blob on disk, and a reply that is cut short gives none. */
export async function shareJsonDownload(path, fileName, signal) {
  const blob = await api.get(path, { responseType: 'blob', timeout: 0, signal });
  const href = URL.createObjectURL(blob);
  addresses.push(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function discardDownloads() {
  addresses.splice(0).forEach((href) => URL.revokeObjectURL(href));
}
