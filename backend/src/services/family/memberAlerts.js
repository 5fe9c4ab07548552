import { listMembers } from '../../models/members.js';
import { raiseAlerts } from '../alerts/alerts.js';

// Guardians hear of everyone who comes into the family or goes out of it.

async function alertGuardians(ctx, familyId, exceptId, alert) {
  const members = await listMembers(ctx.db, familyId);
  const guardians = members.filter(({ id, role }) => role === 'guardian' && id !== exceptId);
  await raiseAlerts(
    ctx,
    guardians.map(({ id }) => ({ ...alert, memberId: id })),
  );
}

export function alertJoined(ctx, { id, familyId, displayName, role }) {
  return alertGuardians(ctx, familyId, id, {
    aboutMemberId: id,
    title: `${displayName} joined your family`,
    body: `They joined as a ${role}, with an invite link.`,
    data: { type: 'member:joined', memberId: id },
  });
}

/** Tells the guardians, but for the one who did it, that `member` left, was removed or was deleted. */
export function alertRemoved(ctx, member, caller) {
  return alertGuardians(ctx, member.familyId, caller.memberId, {
    ...removalWords(member, caller),
    // The Member row is gone, so an alert that names them is erased with their account instead.
    topicId: member.accountId,
    data: { type: 'member:left' },
  });
}

function removalWords(member, caller) {
  if (member.id === caller.memberId) {
    return {
      title: `${member.displayName} left your family`,
      body: 'They are no longer on your map, and need a new invite to come back.',
    };
  }
  const isChild = member.role === 'child';
  return {
    aboutMemberId: caller.memberId,
    title: isChild
      ? "A child's profile was deleted"
      : `${member.displayName} was removed from your family`,
    body: `${caller.displayName} ${isChild ? 'deleted it, with all its data' : 'removed them'}.`,
  };
}

/** Someone who deletes their account is erased, so this alert does not name them. */
export function alertAccountDeleted(ctx, { familyId, role }) {
  return alertGuardians(ctx, familyId, null, {
    title: `A ${role}'s account was deleted`,
    body: 'They are no longer in your family, and their data is erased.',
    data: { type: 'member:left' },
  });
}
