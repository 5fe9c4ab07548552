import { setImmediate as letOthersRun } from 'node:timers/promises';
import { toIso } from '@family/common/time';
import { countRidesOf } from '../../models/childRecords.js';
import { countPointsBetween, selectPoints, SPANS_PER_COUNT } from '../../models/points.js';
import { ownChild } from '../base/callers.js';
import { daysBack } from '../base/days.js';
import { jsonPieces, mapPages } from '../base/jsonPieces.js';
import { placeEventView } from '../base/views.js';
import { placeEventPages } from '../places/placeHistory.js';
import { keptSince, pointView, readRecords } from './childRecords.js';

const POINTS_PER_REVIEW = 500;

const sumOf = (counts) => counts.reduce((sum, count) => sum + count, 0);

/** The events come oldest first, and the days newest first. */
async function countEventsByDay(ctx, memberId, days, after) {
  const counts = days.map(() => 0);
  let index = days.length - 1;
  for await (const events of placeEventPages(ctx, { memberId, after, upTo: days[0].end - 1 })) {
    for (const { at } of events) {
      while (at >= days[index].end) index -= 1;
      counts[index] += 1;
    }
  }
  return counts;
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
  const eventCounts = await countEventsByDay(ctx, memberId, allDays, since);
  const days = allDays
    .map(({ start, end }, index) => ({
      from: toIso(start),
      until: toIso(end),
      points: pointCounts[index],
      events: eventCounts[index],
    }))
    .filter(({ points, events }) => points + events > 0);
  const counts = Object.fromEntries(
    Object.entries(records).map(([name, rows]) => [name, rows.length]),
  );
  return {
    counts: {
      points: sumOf(pointCounts),
      events: sumOf(eventCounts),
      rides: await countRidesOf(ctx.db, memberId),
      ...counts,
    },
    days,
  };
}

/**
 * A child's first points and all their place events from one time until another, as pieces of JSON
 * text. `more` says that there are later points.
 */
export async function reviewChildData(ctx, caller, memberId, { from, until }) {
  await ownChild(ctx, caller, memberId);
  const after = Math.max(from - 1, keptSince(ctx));
  const points = await selectPoints(ctx.db, {
    memberId,
    after,
    upTo: until - 1,
    limit: POINTS_PER_REVIEW + 1,
  });
  const events = placeEventPages(ctx, { memberId, after, upTo: until - 1 });
  return jsonPieces({
    points: points.slice(0, POINTS_PER_REVIEW).map(pointView),
    more: points.length > POINTS_PER_REVIEW,
    events: mapPages(events, placeEventView),
  });
}
