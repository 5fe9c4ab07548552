import { randomUUID } from 'node:crypto';
import { MAX_MEMBERS } from '@family/common/limits';
import { conflict } from '../../errors.js';
import { listActiveDevices } from '../../models/devices.js';
import { lockFamily } from '../../models/families.js';
import { insertMember, listMembers } from '../../models/members.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { noFamily } from '../base/callers.js';
import { indexBy } from '../base/groupBy.js';
import { memberView } from '../base/views.js';
import { grantDefaults } from '../visibility/grants.js';
import { whereaboutsSeenBy } from '../visibility/whereabouts.js';

/** Adds a Member with the default visibility. Call it inside a transaction. */
export async function addMember(
  ctx,
  { id = randomUUID(), familyId, role, displayName, birthYear = null, accountId = null },
) {
  if (!(await lockFamily(ctx.db, familyId))) throw noFamily();
  const others = await listMembers(ctx.db, familyId);
  if (others.length >= MAX_MEMBERS) {
    throw conflict('FAMILY_FULL', `A family can have at most ${MAX_MEMBERS} members.`);
  }
  const member = {
    id,
    familyId,
    role,
    displayName,
    birthYear,
    accountId,
    deviceId: null,
    consentStatus: role === 'child' ? 'pending' : 'not_required',
    sharingPaused: 0,
    // Who joined first decides who may remove whom, so there are no ties.
    createdAt: Math.max(ctx.clock.now(), ...others.map((other) => other.createdAt + 1)),
  };
  await insertMember(ctx.db, member);
  await grantDefaults(ctx, member, others);
  await tellFamilyChanged(ctx, familyId);
  return member;
}

/** The caller's family, each member with as much as the caller may see of them. */
export async function describeMembers(ctx, caller) {
  const members = await listMembers(ctx.db, caller.familyId);
  const ids = members.map(({ id }) => id);
  const devices = indexBy(await listActiveDevices(ctx.db, ids), 'memberId');
  const whereabouts = await whereaboutsSeenBy(ctx, caller, ids);

  return members
    .filter((member) => whereabouts.has(member.id))
    .map((member) => {
      const seen = whereabouts.get(member.id);
      const looksAfter = caller.role === 'guardian' && member.role === 'child';
      return {
        ...memberView(member),
        missingDevice: missingDevice(member, devices.has(member.id), seen.location),
        ...(!seen.canSee.live &&
          !looksAfter && { sharingPaused: null, deviceId: null, missingDevice: null }),
        ...seen,
      };
    });
}

/** Why no device reports this member's position, or null when one does or is about to. */
function missingDevice(member, hasDevice, location) {
  if (!hasDevice) return member.role === 'child' ? 'notLinked' : 'signedOut';
  return location && member.deviceId === null ? 'noneSharing' : null;
}
