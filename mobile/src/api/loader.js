import { onBeforeWipe } from './credentials';
import { logFailure } from './logFailure';
import { readStored, writeStored } from './storage';

let wipes = 0;
let signOuts = 0;

onBeforeWipe(({ keepCredentials }) => {
  wipes += 1;
  if (!keepCredentials) signOuts += 1;
});

/** What was loaded outlives a bad connection, but not the server taking it away. */
export function isWithdrawn(error) {
  return error.status === 403 || error.status === 404;
}

/**
 * Loads one thing as often as it is asked to, and ignores late replies. A reply is late when a
 * newer request has been answered, or when the phone was signed out while it was on its way.
 *
 * `onLoaded(data, { isSaved, isLate })` gets each other reply. If it waits for something, it can ask
 * `isLate()` again afterwards. With `savedCopy: { key, keep? }`, what `keep(data)` returns is stored
 * under `key` for `restore` to show, and is removed when the server withdraws it.
 */
export function createLoader({ fetch, onLoaded, savedCopy }) {
  let asked = 0;
  let answered = 0;
  let serverHasSpoken = false;

  async function save(data) {
    if (!savedCopy) return;
    const { key, keep = (whole) => whole } = savedCopy;
    await writeStored(key, data && keep(data)).catch(logFailure('save a copy'));
  }

  /** Loads through another function than `fetch`. It rejects with a failure that is not late. */
  async function loadWith(fetchThisTime) {
    const request = ++asked;
    const atStart = { wipes, signOuts };
    const isLate = () => request < answered || signOuts !== atStart.signOuts;
    let data;
    try {
      data = await fetchThisTime();
    } catch (error) {
      if (isLate()) return;
      answered = request;
      if (isWithdrawn(error)) {
        serverHasSpoken = true;
        save(null);
      }
      throw error;
    }
    if (isLate()) return;
    answered = request;
    serverHasSpoken = true;
    await onLoaded(data, { isSaved: false, isLate });
    if (!isLate() && wipes === atStart.wipes) await save(data);
  }

  /** Shows the saved copy, unless the server has answered first. Resolves to whether it did. */
  async function restore() {
    const wipesAtStart = wipes;
    const isLate = () => serverHasSpoken || wipes !== wipesAtStart;
    const saved = savedCopy && (await readStored(savedCopy.key));
    if (!saved || isLate()) return false;
    await onLoaded(saved, { isSaved: true, isLate });
    return true;
  }

  /** Makes every reply that is still on its way late. Returns whether there was one. */
  function dropPending() {
    const wasWaiting = answered < asked;
    answered = ++asked;
    return wasWaiting;
  }

  return { load: () => loadWith(fetch), loadWith, restore, save, dropPending };
}
