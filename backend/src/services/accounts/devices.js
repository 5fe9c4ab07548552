import { randomUUID } from 'node:crypto';
import {
  insertDevice,
  listActiveDeviceIds,
  listActiveDevices,
  revokeDeviceRows,
} from '../../models/devices.js';
import { findMember, updateMember } from '../../models/members.js';
import { requestCheckIn, tellFamilyChanged } from '../base/announcements.js';
import { afterCommit, transact } from '../base/work.js';

/** Adds a Device row: an account's sign-in, or with no `accountId` a child's linked phone. */
export async function addDevice(
  ctx,
  { id = randomUUID(), accountId = null, memberId = null, platform },
) {
  const device = {
    id,
    accountId,
    memberId,
    platform,
    status: 'active',
    linkedAt: ctx.clock.now(),
    refreshCount: 0,
  };
  await insertDevice(ctx.db, device);
  return device;
}

/** Revokes one person's devices that `match` (by id, accountId or memberId), and their sockets. */
export function revokeDevices(ctx, match, exceptId) {
  return transact(ctx, async (ctx) => {
    const revoked = await revokeDeviceRows(ctx.db, match, exceptId);
    await afterCommit(ctx, (ctx) => ctx.sockets.remove(revoked.map((device) => device.id)));
    const memberId = revoked[0]?.memberId;
    const member = memberId && (await findMember(ctx.db, memberId));
    if (!member) return;
    // One of them may have been the sharing device, whose role is now free.
    await requestCheckIn(ctx, [memberId]);
    if (member.deviceId === null) await tellFamilyChanged(ctx, member.familyId);
  });
}

/** Catches a revocation that this server did not hear of, such as one by an operator's command. */
export async function closeRevokedSockets(ctx) {
  const connected = ctx.sockets.connectedDeviceIds();
  if (connected.length === 0) return;
  const active = new Set(await listActiveDeviceIds(ctx.db, connected));
  ctx.sockets.remove(connected.filter((id) => !active.has(id)));
}

export function shareFromDevice(ctx, caller) {
  return transact(ctx, async (ctx) => {
    await updateMember(ctx.db, caller.memberId, { deviceId: caller.deviceId });
    await requestCheckIn(ctx, [caller.memberId]);
    await tellFamilyChanged(ctx, caller.familyId);
  });
}

/** Whether this device may take over sharing unasked: nobody holds it, or only a browser does. */
export async function mayTakeSharing(ctx, member, deviceId) {
  if (member.deviceId === null) return true;
  const devices = await listActiveDevices(ctx.db, [member.memberId]);
  const platformOf = (id) => devices.find((device) => device.id === id)?.platform;
  return platformOf(member.deviceId) === 'web' && ['ios', 'android'].includes(platformOf(deviceId));
}
