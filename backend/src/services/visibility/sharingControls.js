import { RETENTION_MS } from '@family/common/limits';
import { invalid } from '../../errors.js';
import { updateMember } from '../../models/members.js';
import { lockStates, saveStates } from '../../models/trackingStates.js';
import { requestCheckIn, tellFamilyChanged } from '../base/announcements.js';
import { relative, selfOrOwnChild } from '../base/callers.js';
import { followSharingChange } from '../location/positionDelivery.js';
import { announceModes } from '../location/trackingModes.js';
import { setGrant } from './visibility.js';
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

export function setPaused(ctx, caller, memberId, paused) {
  return transact(ctx, async (ctx) => {
    const member = await selfOrOwnChild(ctx, caller, memberId);
    const [state] = await lockStates(ctx.db, [member.id]);
    const now = ctx.clock.now();
    // Past pauses are kept, since a phone that was offline uploads points from them later.
    const pauses = JSON.parse(state.pauses).filter(
      ([, end]) => end === null || end > now - RETENTION_MS,
    );
    const open = pauses.find(([, end]) => end === null);
    if (paused === Boolean(open)) return;
    if (open) open[1] = now;
    else pauses.push([now, null]);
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
