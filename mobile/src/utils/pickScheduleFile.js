import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import { TOO_MANY_BYTES } from '@family/common/schedules';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves to `{ name, bytes }`, or to null when the picker is closed. */
export async function pickScheduleFile() {
  // Any type: phones label CSV and ICS files in many ways, and the server says what is wrong.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [{ name, size, uri, file: browserFile }] = assets;
  if (size > MAX_SCHEDULE_BYTES) throw new Error(TOO_MANY_BYTES);
  return { name, bytes: await (browserFile ?? new File(uri)).arrayBuffer() };
}
