import { randomUUID } from 'node:crypto';
import { insidePlaceIds } from '@family/common/arrivals';
import { distanceM } from '@family/common/geo';
import { MAX_MEMBERS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { conflict } from '../../errors.js';
import { listActiveDevices } from '../../models/devices.js';
import { lockFamily } from '../../models/families.js';
import { insertMember, listMembers } from '../../models/members.js';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { listStates } from '../../models/trackingStates.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { noFamily } from '../base/callers.js';
import { indexBy } from '../base/groupBy.js';
import { locationView, memberView, trackingView } from '../base/views.js';
import { grantDefaults, keptFix, whatViewerSees } from '../visibility/visibility.js';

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
  const states = indexBy(await listStates(ctx.db, ids), 'memberId');
  const devices = indexBy(await listActiveDevices(ctx.db, ids), 'memberId');
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [caller.familyId] });
  const sees = await whatViewerSees(ctx, caller.memberId);
  const now = ctx.clock.now();

  return members
    .filter((member) => states.has(member.id))
    .map((member) => {
      const state = states.get(member.id);
      const seen = sees(member.id);
      const fix = keptFix(state, now);
      const looksAfter = caller.role === 'guardian' && member.role === 'child';
      return {
        ...memberView(member),
        missingDevice: missingDevice(member, devices.has(member.id), fix),
        ...(!seen.live &&
          !looksAfter && { sharingPaused: null, deviceId: null, missingDevice: null }),
        canSee: { live: Boolean(seen.live), places: Boolean(seen.places) },
        location: seen.position && fix ? locationView(fix) : null,
        tracking: seen.position ? trackingView(state) : null,
        currentPlace:
          seen.places && fix && !member.sharingPaused ? currentPlace(state, places) : null,
      };
    });
}

/** Why no device reports this member's position, or null when one does or is about to. */
function missingDevice(member, hasDevice, fix) {
  if (!hasDevice) return member.role === 'child' ? 'notLinked' : 'signedOut';
  return fix && member.deviceId === null ? 'noneSharing' : null;
}

// Where places overlap, the member is at the one whose centre is nearest.
function currentPlace(state, places) {
  const visits = JSON.parse(state.visits);
  const inside = insidePlaceIds(visits);
  const [place] = places
    .filter(({ id }) => inside.includes(id))
    .sort((a, b) => distanceM(state, a) - distanceM(state, b));
  return place ? { id: place.id, name: place.name, since: toIso(visits[place.id].since) } : null;
}
