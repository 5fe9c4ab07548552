import { isChild, yearsSince } from '@family/common/age';
import { invalid, notFound } from '../../errors.js';
import { lockFamily } from '../../models/families.js';
import { findMember, updateMember } from '../../models/members.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { ownChild } from '../base/callers.js';
import { addMember } from '../family/members.js';
import { memberView } from '../base/views.js';
import { transact } from '../base/work.js';

function assertChildsYear(ctx, { birthYear, hasTurned13 }) {
  const now = ctx.clock.now();
  if (yearsSince(birthYear, now) < 0) throw invalid('birthYear', 'That year is still to come.');
  if (isChild({ birthYear, hasTurned13 }, now)) return;
  const message = 'Someone who is 13 or older has their own account. Invite them as a teen.';
  throw invalid('birthYear', message, 'TOO_OLD');
}

async function saveProfile(ctx, child, { displayName, birthYear }) {
  await updateMember(ctx.db, child.id, { displayName, birthYear });
  await tellFamilyChanged(ctx, child.familyId);
  return memberView({ ...child, displayName, birthYear });
}

/**
 * The app makes the id, so a request that is sent twice adds one child. The guardian may have
 * corrected the form in between, so the later request's name and year hold.
 */
export function addChild(ctx, caller, { id, hasTurned13, ...profile }) {
  assertChildsYear(ctx, { ...profile, hasTurned13 });
  return transact(ctx, async (ctx) => {
    const { familyId } = caller;
    await lockFamily(ctx.db, familyId);
    const earlier = await findMember(ctx.db, id);
    if (!earlier)
      return memberView(await addMember(ctx, { id, familyId, role: 'child', ...profile }));
    if (earlier.familyId !== familyId || earlier.role !== 'child') throw notFound();
    return saveProfile(ctx, earlier, profile);
  });
}

/** Only a changed year is checked, so a child who has since turned 13 can still be renamed. */
export function editChild(ctx, caller, memberId, changes) {
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    const child = await ownChild(ctx, caller, memberId);
    const profile = { ...child, ...changes };
    if (profile.birthYear !== child.birthYear) assertChildsYear(ctx, profile);
    return saveProfile(ctx, child, profile);
  });
}
