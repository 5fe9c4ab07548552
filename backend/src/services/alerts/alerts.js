import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_ALERTS_PER_PAGE, RETENTION_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import {
  deleteDeliveries,
  insertAlerts,
  insertDeliveries,
  listInbox,
  selectUndelivered,
} from '../../models/alerts.js';
import { listActiveDevices } from '../../models/devices.js';
import { groupBy } from '../base/groupBy.js';
import { afterCommit, transact } from '../base/work.js';
import { noteUpdatesReceived } from '../pickups/pickupReceipts.js';

const ALERTS_PER_CHECK_IN = 50;

// A serial number only orders alerts of the same millisecond, so it may start again with the server.
let lastSerial = 0;

const keptSince = (ctx) => ctx.clock.now() - RETENTION_MS;

/**
 * Stores alerts with the change that caused them, and then hands them to the PushSender. Each is
 * `{ memberId, title, body, data: { type } }`, and may also have these fields.
 *   at, quiet                   When it happened, and whether it comes without a sound.
 *   aboutMemberId               The member whom it names, with whom it is erased.
 *   needsPlaces, needsPosition  It is shown only while its reader may see that of the member.
 *   topicId                     The pickup, leg or place that it belongs to.
 */
export async function raiseAlerts(ctx, alerts) {
  if (alerts.length === 0) return;
  const rows = alerts.map((alert) => ({
    aboutMemberId: null,
    topicId: null,
    at: ctx.clock.now(),
    ...alert,
    id: randomUUID(),
    serial: ++lastSerial,
    data: JSON.stringify(alert.data),
    needsPlaces: Number(Boolean(alert.needsPlaces)),
    needsPosition: Number(Boolean(alert.needsPosition)),
    quiet: Number(Boolean(alert.quiet)),
  }));
  await transact(ctx, async (ctx) => {
    const byReader = groupBy(rows, 'memberId');
    const devices = await listActiveDevices(ctx.db, [...byReader.keys()]);
    const deliveries = devices.flatMap(({ id, memberId }) =>
      byReader.get(memberId).map((alert) => ({ deviceId: id, alert })),
    );
    await insertAlerts(ctx.db, rows);
    await insertDeliveries(
      ctx.db,
      deliveries.map(({ deviceId, alert }) => ({ deviceId, alertId: alert.id, at: alert.at })),
    );
    await afterCommit(ctx, (ctx) => Promise.all(deliveries.map((delivery) => push(ctx, delivery))));
  });
}

function push(ctx, { deviceId, alert }) {
  const { id, title, body, data, at, quiet } = alertView(alert);
  return ctx.push.send(deviceId, title, body, { ...data, alertId: id, at, quiet });
}

function alertView({ id, title, body, data, at, quiet }) {
  return { id, title, body, data: JSON.parse(data), at: toIso(at), quiet: Boolean(quiet) };
}

// Reads the alerts that a member may see a batch at a time, and lets other requests in between.
async function* readableAlerts(ctx, memberId, { last, limit }) {
  const since = keptSince(ctx);
  for (; ; limit = MAX_ALERTS_PER_PAGE) {
    const rows = await listInbox(ctx.db, memberId, { since, last, limit });
    yield* rows.filter(({ hidden }) => !hidden);
    if (rows.length < limit) return;
    last = rows.at(-1);
    await letOthersRun();
  }
}

/**
 * A page of the inbox, newest first. `next` is the `{ at, serial, id }` to give as `before` for the
 * page after it, or null when there is none.
 */
export async function readInboxPage(ctx, memberId, { before, limit }) {
  const rows = [];
  for await (const row of readableAlerts(ctx, memberId, { last: before, limit: limit + 1 })) {
    if (rows.length === limit) return { alerts: rows.map(alertView), next: rows.at(-1) };
    rows.push(row);
  }
  return { alerts: rows.map(alertView), next: null };
}

/** The newest alerts that a device is owed, so that a backlog never delays a fresh one. */
export async function undeliveredAlerts(ctx, deviceId) {
  const rows = await selectUndelivered(ctx.db, {
    deviceId,
    since: keptSince(ctx),
    limit: ALERTS_PER_CHECK_IN,
  });
  // An alert that may not be delivered now is not sent later, and must not block those behind it.
  const alertIds = rows.filter(({ hidden }) => hidden).map(({ id }) => id);
  if (alertIds.length > 0) await deleteDeliveries(ctx.db, { deviceId, alertIds });
  return rows.filter(({ hidden }) => !hidden).map(alertView);
}

/** Stops sending these alerts to one of a member's devices. */
export async function acknowledgeAlerts(ctx, { memberId, deviceId }, alertIds) {
  await deleteDeliveries(ctx.db, { deviceId, alertIds });
  await noteUpdatesReceived(ctx, { memberId, deviceId }, alertIds);
}
