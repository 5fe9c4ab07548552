import { setImmediate as letOthersRun } from 'node:timers/promises';
import { exportFileName } from '@family/common/childExports';
import { toIso } from '@family/common/time';
import { listAlertsNaming, listHiddenSpansOf, listRidesOf } from '../../models/childRecords.js';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { listStates } from '../../models/trackingStates.js';
import { readInboxPage } from '../alerts/alerts.js';
import { identify, ownChild } from '../base/callers.js';
import { jsonPieces, mapPages } from '../base/jsonPieces.js';
import {
  locationView,
  memberView,
  placeEventView,
  placeView,
  trackingView,
} from '../base/views.js';
import { consentView } from '../consent/consents.js';
import { stopsOfRider } from '../driving/stops.js';
import { placeEventPages } from '../places/placeHistory.js';
import { describeVisibility, keptFix } from '../visibility/visibility.js';
import { keptSince, pointView, readRecords } from './childRecords.js';
import { pointPages } from './pointPages.js';

const ROWS_PER_PAGE = 500;

function withIsoTimes(row, ...columns) {
  return { ...row, ...Object.fromEntries(columns.map((column) => [column, toIso(row[column])])) };
}

/** The pages of a query that takes `{ last, limit }`, where `last` ended the page before. */
async function* pagesOf(listPage) {
  let last;
  do {
    const rows = await listPage({ last, limit: ROWS_PER_PAGE });
    yield rows;
    last = rows[ROWS_PER_PAGE - 1];
    await letOthersRun();
  } while (last);
}

/** The child's own inbox, and then each alert that named them to others, however many got it. */
async function* alertPages(ctx, memberId, since) {
  let before;
  do {
    const { alerts, next } = await readInboxPage(ctx, memberId, { before, limit: ROWS_PER_PAGE });
    yield alerts.map((alert) => ({ ...alert, sentTo: 'child' }));
    before = next;
    await letOthersRun();
  } while (before);

  let moment = { at: null };
  function isFirstCopy({ at, title, body }) {
    if (moment.at !== at) moment = { at, texts: new Set() };
    return !moment.texts.has(title + body) && moment.texts.add(title + body);
  }
  for await (const rows of pagesOf((page) => listAlertsNaming(ctx.db, memberId, since, page))) {
    yield rows
      .filter(isFirstCopy)
      .map((row) => ({ ...withIsoTimes(row, 'at'), data: JSON.parse(row.data), sentTo: 'others' }));
  }
}

function rideView(ride, since) {
  const mark = ride.markedAt > since ? {} : { mark: null, markedAt: null };
  return withIsoTimes({ ...ride, ...mark }, 'windowStart', 'windowEnd', 'markedAt');
}

async function readShortParts(ctx, child, since) {
  const { consents, devices, pickups } = await readRecords(ctx, child);
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [child.familyId] });
  const hiddenSpans = await listHiddenSpansOf(ctx.db, child.id, since);
  const [state] = await listStates(ctx.db, [child.id]);
  const fix = state && keptFix(state, ctx.clock.now());
  return {
    exportedAt: toIso(ctx.clock.now()),
    profile: memberView(child),
    tracking: state && { ...trackingView(state), location: fix && locationView(fix) },
    places: places.map(placeView),
    consent: consents.map((consent) => ({ ...consentView(consent), paymentUrl: undefined })),
    devices: devices.map(({ id, platform, status, linkedAt }) => ({
      id,
      platform,
      status,
      linkedAt: toIso(linkedAt),
    })),
    pickups: pickups.map((pickup) => withIsoTimes(pickup, 'startedAt', 'endedAt')),
    stops: await stopsOfRider(ctx, child),
    viewers: (await describeVisibility(ctx, child)).viewers,
    hiddenSpans: hiddenSpans.map((span) => withIsoTimes(span, 'startAt', 'endAt')),
  };
}

/** Rows that are being erased simply run out, so every piece is followed by a check. */
async function* whileAllowed(ctx, caller, memberId, pieces) {
  for await (const piece of pieces) {
    await ownChild(ctx, await identify(ctx, caller.deviceId), memberId);
    yield piece;
  }
}

/**
 * Everything about a child, as a `fileName` and the `pieces` of one JSON text. The pieces throw if
 * the child is deleted, or the guardian removed or signed out, before the last of them.
 */
export async function exportChildData(ctx, caller, memberId) {
  const child = await ownChild(ctx, caller, memberId);
  const after = keptSince(ctx);
  const fields = await readShortParts(ctx, child, after);
  const rides = pagesOf((page) => listRidesOf(ctx.db, memberId, page));
  const pieces = jsonPieces({
    ...fields,
    rides: mapPages(rides, (ride) => rideView(ride, after)),
    alerts: alertPages(ctx, memberId, after),
    events: mapPages(placeEventPages(ctx, { memberId, after }), placeEventView),
    points: mapPages(pointPages(ctx, { memberId, after }), pointView),
  });
  return {
    fileName: exportFileName(child.displayName, fields.exportedAt.slice(0, 10)),
    pieces: whileAllowed(ctx, caller, memberId, pieces),
  };
}
