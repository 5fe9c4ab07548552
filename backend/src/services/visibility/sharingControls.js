import { invalid, notFound } from '../../errors.js';
import { updateMember } from '../../models/members.js';
import { lockStates, saveStates } from '../../models/trackingStates.js';
import { requestCheckIn, tellFamilyChanged } from '../base/announcements.js';
import { relative, selfOrOwnChild } from '../base/callers.js';
import { followSharingChange } from '../location/positionDelivery.js';
import { announceModes } from '../location/trackingModes.js';
import { setGrant } from './grants.js';
import { changePauses } from './pauses.js';
import { afterCommit, transact } from '../base/work.js';

export function changeViewer(ctx, caller, viewerId, { memberId = caller.memberId, live, places }) {
  return transact(ctx, async (ctx) => {
    const viewer = await relative(ctx, caller, viewerId);
    const subject = await selfOrOwnChild(ctx, caller, memberId);
    if (viewer.id === subject.id)
      throw invalid('viewerMemberId', 'Choose someone else in the family.');
    await setGrant(ctx, subject.id, viewer.id, { live, places });
    await announce(ctx, subject);
  });
}

export function setPaused(ctx, caller, memberId, request) {
  return transact(ctx, async (ctx) =>
    applyPause(ctx, await selfOrOwnChild(ctx, caller, memberId), request),
  );
}

/** `at` is when the member asked, which is earlier than now if their phone was offline. */
export function applyPause(ctx, member, { paused, at }) {
  return transact(ctx, async (ctx) => {
    const [state] = await lockStates(ctx.db, [member.id]);
    if (!state) throw notFound();
    const pauses = changePauses(JSON.parse(state.pauses), { paused, at }, ctx.clock.now());
    if (!pauses) return;
    await saveStates(ctx.db, [{ ...state, pauses: JSON.stringify(pauses) }]);
    await updateMember(ctx.db, member.id, { sharingPaused: Number(paused) });
    await requestCheckIn(ctx, [member.id]);
    await announce(ctx, member);
  });
}

async function announce(ctx, member) {
  await tellFamilyChanged(ctx, member.familyId);
  await announceModes(ctx, [member.id]);
  await afterCommit(ctx, (ctx) => followSharingChange(ctx, member.id));
}
