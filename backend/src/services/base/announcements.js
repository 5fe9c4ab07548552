import { listActiveDevices } from '../../models/devices.js';
import { listMembers } from '../../models/members.js';
import { afterCommit } from './work.js';

// These socket events wait for the commit, and go only to devices that are active at that moment.

async function deviceIdsOf(ctx, memberIds) {
  return (await listActiveDevices(ctx.db, memberIds)).map((device) => device.id);
}

/** Sends an event to these members' apps, where they are in the foreground. */
export function tellMembers(ctx, memberIds, event, payload) {
  return afterCommit(ctx, async (ctx) => {
    ctx.sockets.toScreens(await deviceIdsOf(ctx, memberIds), event, payload);
  });
}

/** Has the family's apps fetch their members and places again. */
export function tellFamilyChanged(ctx, familyId) {
  return afterCommit(ctx, async (ctx) => {
    const members = await listMembers(ctx.db, familyId);
    await tellMembers(
      ctx,
      members.map((member) => member.id),
      'family:changed',
      {},
    );
  });
}

/** Has these members' phones check in now, in the background too, to learn what changed. */
export function requestCheckIn(ctx, memberIds) {
  return afterCommit(ctx, async (ctx) => {
    ctx.sockets.toDevices(await deviceIdsOf(ctx, memberIds), 'tracking:sync', {});
  });
}
