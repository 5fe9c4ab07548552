import { listActiveDevices } from '../../models/devices.js';
import { listMembers } from '../../models/members.js';
import { groupBy, idsOf } from './groupBy.js';
import { afterCommit } from './work.js';

// These socket events wait for the commit, and go only to devices that are active at that moment.

/** Sends an event to each of `[{ memberIds, payload }]`, where their apps are in the foreground. */
export function tellEachGroup(ctx, event, groups) {
  return afterCommit(ctx, async (ctx) => {
    const everyone = groups.flatMap(({ memberIds }) => memberIds);
    const byMember = groupBy(await listActiveDevices(ctx.db, everyone), 'memberId');
    for (const { memberIds, payload } of groups) {
      const devices = memberIds.flatMap((id) => byMember.get(id) ?? []);
      ctx.sockets.toScreens(idsOf(devices), event, payload);
    }
  });
}

export function tellMembers(ctx, memberIds, event, payload) {
  return tellEachGroup(ctx, event, [{ memberIds, payload }]);
}

/** Has the family's apps fetch their members and places again. */
export function tellFamilyChanged(ctx, familyId) {
  return afterCommit(ctx, async (ctx) => {
    const members = await listMembers(ctx.db, familyId);
    await tellMembers(ctx, idsOf(members), 'family:changed', {});
  });
}

/** Sends an event to these members' phones, in the background too. */
function tellPhones(ctx, memberIds, event) {
  return afterCommit(ctx, async (ctx) => {
    ctx.sockets.toDevices(idsOf(await listActiveDevices(ctx.db, memberIds)), event, {});
  });
}

/** Has these members' phones check in now, to learn what changed. */
export const requestCheckIn = (ctx, memberIds) => tellPhones(ctx, memberIds, 'tracking:sync');

/** Has these drivers' phones save their next drives again. */
export const tellDrivesChanged = (ctx, memberIds) => tellPhones(ctx, memberIds, 'drives:changed');
