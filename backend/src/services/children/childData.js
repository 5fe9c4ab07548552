import { setImmediate as letOthersRun } from 'node:timers/promises';
import { RETENTION_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { listConsentsOf, listPickupsTo, listRidesOf } from '../../models/childRecords.js';
import { listDevices } from '../../models/devices.js';
import { listPlaceEventRows, selectPlacesOfFamilies } from '../../models/places.js';
import { countPointsBetween, selectPoints, SPANS_PER_COUNT } from '../../models/points.js';
import { readInbox } from '../alerts/alerts.js';
import { ownChild } from '../base/callers.js';
import { consentView } from '../consent/consents.js';
import { daysBack } from '../base/days.js';
import { locationView, memberView, placeEventView, placeView } from '../base/views.js';
import { describeVisibility } from '../visibility/visibility.js';

// A guardian's right to review a child's data does not depend on any visibility switch.

const POINTS_PER_CHUNK = 2000;
const POINTS_PER_REVIEW = 500;

const pointView = (point) => ({ id: point.id, memberId: point.memberId, ...locationView(point) });
const keptSince = (ctx) => ctx.clock.now() - RETENTION_MS;

function withIsoTimes(row, ...columns) {
  return { ...row, ...Object.fromEntries(columns.map((column) => [column, toIso(row[column])])) };
}

async function readRecords(ctx, child) {
  const since = keptSince(ctx);
  return {
    events: await listPlaceEventRows(ctx.db, child.id, since),
    consents: await listConsentsOf(ctx.db, child.id),
    devices: await listDevices(ctx.db, child.id),
    pickups: await listPickupsTo(ctx.db, child.id, since),
    rides: await listRidesOf(ctx.db, child.id),
  };
}

/** How much is kept about a child, in all and for each day of `timeZone` that has any. */
export async function summarizeChildData(ctx, caller, memberId, timeZone) {
  const child = await ownChild(ctx, caller, memberId);
  const records = await readRecords(ctx, child);
  const since = keptSince(ctx);

  const allDays = [...daysBack(ctx.clock.now(), since, timeZone)];
  const pointCounts = [];
  while (pointCounts.length < allDays.length) {
    const week = allDays.slice(pointCounts.length, pointCounts.length + SPANS_PER_COUNT);
    const times = [week[0].end - 1, ...week.map(({ start }) => Math.max(start - 1, since))];
    pointCounts.push(...(await countPointsBetween(ctx.db, memberId, times)));
    await letOthersRun();
  }
  const days = allDays
    .map(({ start, end }, index) => ({
      from: toIso(start),
      until: toIso(end),
      points: pointCounts[index],
      events: records.events.filter(({ at }) => at >= start && at < end).length,
    }))
    .filter(({ points, events }) => points + events > 0);
  const points = pointCounts.reduce((sum, count) => sum + count, 0);
  const counts = Object.fromEntries(
    Object.entries(records).map(([name, rows]) => [name, rows.length]),
  );
  return { counts: { points, ...counts }, days };
}

/** A child's place events and first points from one time until another. `more` marks a cut. */
export async function reviewChildData(ctx, caller, memberId, { from, until }) {
  await ownChild(ctx, caller, memberId);
  const after = Math.max(from - 1, keptSince(ctx));
  const points = await selectPoints(ctx.db, {
    memberId,
    after,
    upTo: until - 1,
    limit: POINTS_PER_REVIEW + 1,
  });
  const events = await listPlaceEventRows(ctx.db, memberId, after);
  return {
    points: points.slice(0, POINTS_PER_REVIEW).map(pointView),
    more: points.length > POINTS_PER_REVIEW,
    events: events.filter(({ at }) => at < until).map(placeEventView),
  };
}

/** Everything about a child, as pieces of one JSON text, so that memory does not grow with it. */
export async function exportChildData(ctx, caller, memberId) {
  const child = await ownChild(ctx, caller, memberId);
  const { events, consents, devices, pickups, rides } = await readRecords(ctx, child);
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [child.familyId] });
  return withPoints(ctx, child, {
    exportedAt: toIso(ctx.clock.now()),
    profile: memberView(child),
    events: events.map(placeEventView),
    places: places.map(placeView),
    consent: consents.map((consent) => ({ ...consentView(consent), paymentUrl: undefined })),
    devices: devices.map(({ id, platform, status, linkedAt }) => ({
      id,
      platform,
      status,
      linkedAt: toIso(linkedAt),
    })),
    pickups: pickups.map((pickup) => withIsoTimes(pickup, 'startedAt', 'endedAt')),
    rides: rides.map((ride) => withIsoTimes(ride, 'windowStart', 'windowEnd')),
    viewers: (await describeVisibility(ctx, child)).viewers,
    alerts: await readInbox(ctx, child.id),
  });
}

async function* withPoints(ctx, child, rest) {
  yield `${JSON.stringify(rest).slice(0, -1)},"points":[`;
  const range = {
    memberId: child.id,
    after: keptSince(ctx),
    upTo: Number.MAX_SAFE_INTEGER,
    limit: POINTS_PER_CHUNK,
  };
  for (let separator = ''; ; separator = ',') {
    const points = await selectPoints(ctx.db, range);
    if (points.length === 0) break;
    yield separator + JSON.stringify(points.map(pointView)).slice(1, -1);
    range.after = points.at(-1).recordedAt;
    await letOthersRun();
  }
  yield ']}';
}
