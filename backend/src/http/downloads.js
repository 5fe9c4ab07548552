import { finished, Readable } from 'node:stream';
import { SECOND } from '@family/common/time';
import { inTurn } from '../services/base/turns.js';

const STALL_MS = 30 * SECOND;
const SHUTDOWN_GRACE_MS = SECOND;

/** All downloads share one piece per round of the event loop, so many cost others no more than one. */
async function* takingTurns(pieces) {
  for await (const piece of pieces) yield inTurn('downloads', () => piece);
}

/** Old clients read the ASCII name, and the rest read the one after it (RFC 6266). */
function attachmentNamed(fileName) {
  const ascii = fileName.replace(/[^\w.-]/gu, '_');
  return `attachment; filename="${ascii}"; filename*=UTF-8''${encodeURIComponent(fileName)}`;
}

/**
 * Gives `sendJson(reply, { pieces, fileName? })`, for a reply that is made as it is read.
 * The connection is cut when the reader stalls, when the server stops, or when `pieces` throws, so
 * a part of a file is never taken for the whole.
 */
export function createDownloads(api, { stallMs = STALL_MS } = {}) {
  const running = new Set();
  let isClosing = false;
  const cutSoon = (response) => setTimeout(() => response.destroy(), SHUTDOWN_GRACE_MS).unref();
  api.addHook('preClose', async () => {
    isClosing = true;
    running.forEach(cutSoon);
  });

  return function sendJson(reply, { pieces, fileName }) {
    const response = reply.raw;
    const body = Readable.from(takingTurns(pieces), { objectMode: false });
    running.add(response);
    // Unlike an event, this also fires for a reader who has already gone.
    finished(response, () => running.delete(response));
    response.setTimeout(stallMs, () => response.destroy());
    if (isClosing) cutSoon(response);
    if (fileName) reply.header('content-disposition', attachmentNamed(fileName));
    return reply.type('application/json').send(body);
  };
}
