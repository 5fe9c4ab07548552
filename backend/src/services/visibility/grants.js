import { randomUUID } from 'node:crypto';
import { notFound } from '../../errors.js';
import { insertGrants, insertHiddenSpan, lockGrant, updateGrant } from '../../models/visibility.js';
import { raiseAlerts } from '../alerts/alerts.js';

function defaultGrant(subject, viewer) {
  const seen = Number(subject.role !== 'teen' || viewer.role === 'guardian' || viewer === subject);
  return { subjectMemberId: subject.id, viewerMemberId: viewer.id, live: seen, places: seen };
}

/** Sets who sees a newcomer and whom they see, and tells each teen whom they can now see. */
export async function grantDefaults(ctx, newcomer, others) {
  await insertGrants(ctx.db, [
    defaultGrant(newcomer, newcomer),
    ...others.flatMap((other) => [defaultGrant(newcomer, other), defaultGrant(other, newcomer)]),
  ]);
  const teens = others.filter(
    (other) => other.role === 'teen' && defaultGrant(other, newcomer).live,
  );
  await raiseAlerts(
    ctx,
    teens.map((teen) => ({
      memberId: teen.id,
      aboutMemberId: newcomer.id,
      title: `${newcomer.displayName} can now see where you are`,
      body: 'They joined your family as a guardian. You can change what they see in Visibility.',
      data: { type: 'visibility:newViewer', memberId: newcomer.id },
    })),
  );
}

/** Changes the switches that are given. The time for which `places` was off stays hidden. */
export async function setGrant(ctx, subjectMemberId, viewerMemberId, switches) {
  const pair = { subjectMemberId, viewerMemberId };
  const before = await lockGrant(ctx.db, pair);
  if (!before) throw notFound();
  const now = ctx.clock.now();
  const live = Number(switches.live ?? before.live);
  const places = Number(switches.places ?? before.places);
  const placesOffAt = before.places && !places ? now : before.placesOffAt;
  await updateGrant(ctx.db, pair, { live, places, placesOffAt });
  if (places && !before.places && placesOffAt < now) {
    // Turning a viewer off is never refused.
    await ctx.limits.spend('viewerTurnedOn', subjectMemberId);
    await insertHiddenSpan(ctx.db, { ...pair, id: randomUUID(), startAt: placesOffAt, endAt: now });
  }
}
