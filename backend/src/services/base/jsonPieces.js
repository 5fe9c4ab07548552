/**
 * One JSON object as pieces of text, so that memory does not grow with it. It has the `fields`, of
 * which there must be one, and then an array for each of `lists`, which give rows a page at a time.
 */
export async function* jsonPieces(fields, lists) {
  yield JSON.stringify(fields).slice(0, -1);
  for (const [name, pages] of Object.entries(lists)) {
    yield `,${JSON.stringify(name)}:[`;
    let separator = '';
    for await (const rows of pages) {
      if (rows.length === 0) continue;
      yield separator + JSON.stringify(rows).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}

export async function* mapPages(pages, toView) {
  for await (const rows of pages) yield rows.map(toView);
}
