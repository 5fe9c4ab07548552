import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { freshCredentials } from './client';
import { bearerToken } from './credentials';
import { currentServer } from './serverAddress';

const folder = () => new Directory(Paths.cache, 'exports');

/**
 * Has the system write a reply to a file as it arrives, so that it never passes through the app's
 * memory, and then opens the share sheet. A failure has the reply's `status`, if there was one.
 */
export async function shareJsonDownload(path, fileName, signal) {
  const headers = { Authorization: `Bearer ${bearerToken(await freshCredentials())}` };
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName);
  try {
    await File.downloadFileAsync(currentServer() + path, file, {
      headers,
      signal,
      idempotent: true,
    });
  } catch (error) {
    // Android leaves the part that had arrived.
    if (file.exists) file.delete();
    throw Object.assign(error, { status: Number(error.message.match(/has status:? (\d+)/)?.[1]) });
  }
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/**
 * Deletes the downloaded files. It is not done straight after sharing, because the app that was
 * chosen may read the file after the share sheet closes.
 */
export async function discardDownloads() {
  if (folder().exists) folder().delete();
}
