import { DAY, HOUR, toIso } from '@family/common/time';
import { notFound, Refusal } from '../../errors.js';
import { findJoinedCarpool, lockCarpool } from '../../models/carpools.js';
import {
  deleteScheduleLink,
  findScheduleLink,
  saveScheduleLink,
  takeDueScheduleLinks,
} from '../../models/scheduleLinks.js';
import { transact } from '../base/work.js';
import {
  organizedCarpool,
  tellCarpoolChanged,
  withOrganizedCarpool,
} from '../carpools/carpoolAccess.js';
import { alertOrganizers } from '../carpools/organizerAlerts.js';
import { compareWithCarpool, previewSchedule } from './previews.js';

// A calendar's link is its password, so only its host ever leaves this file.

const LINKS_READ_AT_ONCE = 8;

function linkView({ url, lastReadAt, failingSince }) {
  return {
    host: new URL(url).hostname,
    lastReadAt: toIso(lastReadAt),
    failingSince: toIso(failingSince),
  };
}

function afterGoodRead(ctx, differences) {
  return {
    knownDifferences: JSON.stringify(differences),
    lastReadAt: ctx.clock.now(),
    failingSince: null,
    failureWasTold: 0,
  };
}

/**
 * Follows a link, in place of any other. The organizer has just seen how it differs from the
 * carpool and left those differences unticked, so they raise no alert. They do raise one if the
 * calendar has changed since the preview with that `version`.
 */
export async function followLink(ctx, caller, carpoolId, { url, version, ...answers }) {
  const carpool = await organizedCarpool(ctx, caller, carpoolId);
  const read = await compareWithCarpool(ctx, carpool, { url }, answers);
  const link = {
    carpoolId,
    familyId: caller.familyId,
    url,
    answers: JSON.stringify(answers),
    nextReadAt: ctx.clock.now() + HOUR,
    ...afterGoodRead(ctx, version && version !== read.version ? [] : read.differences),
  };
  await changeLink(ctx, caller, carpoolId, (ctx) => saveScheduleLink(ctx.db, link));
  return linkView(link);
}

export function dropLink(ctx, caller, carpoolId) {
  return changeLink(ctx, caller, carpoolId, (ctx) =>
    deleteScheduleLink(ctx.db, carpoolId, caller.familyId),
  );
}

async function changeLink(ctx, caller, carpoolId, change) {
  await withOrganizedCarpool(ctx, caller, carpoolId, change);
  await tellCarpoolChanged(ctx, carpoolId, []);
}

async function organizedLink(ctx, caller, carpoolId) {
  await organizedCarpool(ctx, caller, carpoolId);
  return findScheduleLink(ctx.db, carpoolId);
}

export async function describeLink(ctx, caller, carpoolId) {
  const link = await organizedLink(ctx, caller, carpoolId);
  return link ? linkView(link) : null;
}

export async function previewLink(ctx, caller, carpoolId, answers) {
  const link = await organizedLink(ctx, caller, carpoolId);
  if (!link) throw notFound();
  return previewSchedule(ctx, caller, carpoolId, link, { ...JSON.parse(link.answers), ...answers });
}

/** Reads the next few links whose hour has come. It changes no event: the organizer does that. */
export async function readDueLinks(ctx) {
  const now = ctx.clock.now();
  const links = await takeDueScheduleLinks(ctx.db, {
    now,
    nextReadAt: now + HOUR,
    limit: LINKS_READ_AT_ONCE,
  });
  await Promise.all(links.map((link) => readLink(ctx, link)));
}

async function readLink(ctx, { carpoolId, familyId, url, answers }) {
  const carpool = await findJoinedCarpool(ctx.db, familyId, carpoolId);
  if (!carpool) return;
  const read = await compareWithCarpool(ctx, carpool, { url }, JSON.parse(answers)).catch(
    (error) => {
      if (error instanceof Refusal) return { failure: error.message };
      throw error;
    },
  );
  await transact(ctx, async (ctx) => {
    await lockCarpool(ctx.db, carpoolId);
    // The link may have been dropped or replaced while it was being read.
    const link = await findScheduleLink(ctx.db, carpoolId);
    if (link?.url !== url) return;
    const record = read.failure ? recordFailure : recordDifferences;
    await saveScheduleLink(ctx.db, { ...link, ...(await record(ctx, carpool, link, read)) });
  });
}

async function recordDifferences(ctx, carpool, link, { differences }) {
  const known = new Set(JSON.parse(link.knownDifferences));
  if (differences.some((difference) => !known.has(difference))) {
    await alertOrganizers(ctx, carpool, {
      title: `The calendar for ${carpool.name} has changed`,
      body: 'Review the changes. The rides stay as they are until you confirm them.',
      data: { type: 'schedule:changed', followed: true },
    });
  }
  return afterGoodRead(ctx, differences);
}

async function recordFailure(ctx, carpool, link, { failure }) {
  const failingSince = link.failingSince ?? ctx.clock.now();
  if (link.failureWasTold || ctx.clock.now() - failingSince < DAY) return { failingSince };
  await alertOrganizers(ctx, carpool, {
    title: `The calendar for ${carpool.name} cannot be read`,
    body: `The link to ${linkView(link).host} has failed for a day. ${failure}`,
    data: { type: 'schedule:linkFailed' },
  });
  return { failureWasTold: 1 };
}
