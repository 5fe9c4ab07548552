import { Readable } from 'node:stream';

/**
 * Answers with `fields` as one JSON object. A field may be an async iterable of arrays, which is
 * sent as one array, a part at a time, so that a long list is never held or written out at once.
 */
export function sendInParts(reply, fields) {
  const body = Readable.from(writeObject(fields), { objectMode: false });
  return reply.type('application/json; charset=utf-8').send(body);
}

async function* writeObject(fields) {
  let separator = '{';
  for (const [name, value] of Object.entries(fields)) {
    yield `${separator}${JSON.stringify(name)}:`;
    if (value?.[Symbol.asyncIterator]) yield* writeArray(value);
    else yield JSON.stringify(value);
    separator = ',';
  }
  yield '}';
}

async function* writeArray(parts) {
  let separator = '';
  yield '[';
  for await (const part of parts) {
    if (part.length === 0) continue;
    yield separator + JSON.stringify(part).slice(1, -1);
    separator = ',';
  }
  yield ']';
}
