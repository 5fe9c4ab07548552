import { setImmediate as letOthersRun } from 'node:timers/promises';
import { RECENT_ARRIVALS_MS } from '@family/common/limits';
import { forbidden } from '../../errors.js';
import { listPlaceEventPage } from '../../models/placeEvents.js';
import { relative } from '../base/callers.js';
import { jsonPieces, mapPages } from '../base/jsonPieces.js';
import { placeEventView } from '../base/views.js';
import { whatViewerSees } from '../visibility/visibility.js';

const EVENTS_PER_PAGE = 500;

/**
 * Reads a member's events `after` a time, and `upTo` another, a page at a time, and lets other
 * requests in between. With a `viewerId` it gives only what they may see. No page is empty.
 */
export async function* placeEventPages(ctx, filter) {
  let last;
  do {
    const rows = await listPlaceEventPage(ctx.db, { ...filter, last, limit: EVENTS_PER_PAGE });
    const visible = rows.filter(({ hidden }) => !hidden);
    if (visible.length > 0) yield visible;
    last = rows[EVENTS_PER_PAGE - 1];
    if (last) await letOthersRun();
  } while (last);
}

/**
 * The last 7 days of a member's events, or the newest `limit` of those, oldest first. They come as
 * pieces of JSON text, since a week can hold too many to keep in memory.
 */
export async function recentPlaceEvents(ctx, caller, memberId, limit) {
  const member = await relative(ctx, caller, memberId);
  const sees = await whatViewerSees(ctx, caller.memberId);
  if (!sees(memberId).places) {
    throw forbidden(`${member.displayName} is not sharing places with you.`, 'NOT_SHARED');
  }
  const after = ctx.clock.now() - RECENT_ARRIVALS_MS;
  const filter = { memberId, viewerId: caller.memberId, after };
  const pages = limit ? newestPage(ctx, filter, limit) : placeEventPages(ctx, filter);
  return jsonPieces({ memberId, events: mapPages(pages, placeEventView) });
}

async function* newestPage(ctx, filter, limit) {
  const rows = [];
  for await (const page of placeEventPages(ctx, { ...filter, newestFirst: true })) {
    rows.push(...page);
    if (rows.length >= limit) break;
  }
  yield rows.slice(0, limit).reverse();
}
