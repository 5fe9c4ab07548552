/**
 * Writes `fields` as one JSON object, in pieces. A field may be an async iterable of arrays, which
 * becomes one array, a part at a time, so that a long list is never held or written out at once.
 */
export async function* jsonPieces(fields) {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  let text = '{';
  for (const [index, [name, value]] of given.entries()) {
    text += `${index > 0 ? ',' : ''}${JSON.stringify(name)}:`;
    if (!value?.[Symbol.asyncIterator]) {
      text += JSON.stringify(value);
      continue;
    }
    yield `${text}[`;
    yield* itemsOf(value);
    text = ']';
  }
  yield `${text}}`;
}

async function* itemsOf(parts) {
  let separator = '';
  for await (const part of parts) {
    if (part.length === 0) continue;
    yield separator + JSON.stringify(part).slice(1, -1);
    separator = ',';
  }
}

export async function* mapPages(pages, toView) {
  for await (const rows of pages) yield rows.map(toView);
}
