import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

export async function shareJsonFile(name, text) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Not part of sharing, since the app that was chosen may read the file after the sheet closes. */
export async function discardSharedFiles() {
  if (folder().exists) folder().delete();
}
