import { RETENTION_MS } from '@family/common/limits';
import { listConsentsOf, listPickupsTo } from '../../models/childRecords.js';
import { listDevices } from '../../models/devices.js';
import { locationView } from '../base/views.js';

// A review and an export share these. Neither depends on consent or on any visibility switch.

export const keptSince = (ctx) => ctx.clock.now() - RETENTION_MS;

export function pointView(point) {
  return { id: point.id, memberId: point.memberId, ...locationView(point) };
}

export async function readRecords(ctx, child) {
  return {
    consents: await listConsentsOf(ctx.db, child.id),
    devices: await listDevices(ctx.db, child.id),
    pickups: await listPickupsTo(ctx.db, child.id, keptSince(ctx)),
  };
}
