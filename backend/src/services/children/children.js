import { isChild, yearsSince } from '@family/common/age';
import { invalid, notFound, Refusal } from '../../errors.js';
import { lockFamily } from '../../models/families.js';
import { findMember, updateMember } from '../../models/members.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { ownChild } from '../base/callers.js';
import { addMember } from '../family/members.js';
import { memberView } from '../base/views.js';
import { transact } from '../base/work.js';

function assertBorn(ctx, birthYear) {
  if (yearsSince(birthYear, ctx.clock.now()) < 0)
    throw invalid('birthYear', 'That year is still to come.');
}

/** The app makes the id, so a request that is sent twice adds one child. */
export function addChild(ctx, caller, { id, displayName, birthYear, hasTurned13 }) {
  assertBorn(ctx, birthYear);
  if (!isChild({ birthYear, hasTurned13 }, ctx.clock.now())) {
    throw new Refusal(
      400,
      'TOO_OLD',
      'Someone who is 13 or older has their own account. Invite them as a teen.',
      'birthYear',
    );
  }
  return transact(ctx, async (ctx) => {
    const { familyId } = caller;
    await lockFamily(ctx.db, familyId);
    const earlier = await findMember(ctx.db, id);
    if (earlier && (earlier.familyId !== familyId || earlier.role !== 'child')) throw notFound();
    return memberView(
      earlier ?? (await addMember(ctx, { id, familyId, role: 'child', displayName, birthYear })),
    );
  });
}

/** The role stays, so no birth year lifts the consent gate. */
export function editChild(ctx, caller, memberId, profile) {
  return transact(ctx, async (ctx) => {
    const child = await ownChild(ctx, caller, memberId);
    assertBorn(ctx, profile.birthYear);
    await updateMember(ctx.db, child.id, profile);
    await tellFamilyChanged(ctx, child.familyId);
    return memberView({ ...child, ...profile });
  });
}
