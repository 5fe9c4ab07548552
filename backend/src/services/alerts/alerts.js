import { randomUUID } from 'node:crypto';
import { RETENTION_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { insertAlerts, insertDeliveries, listInbox, listUndelivered } from '../../models/alerts.js';
import { listActiveDevices } from '../../models/devices.js';
import { groupBy } from '../base/groupBy.js';
import { afterCommit, transact } from '../base/work.js';

const ALERTS_PER_CHECK_IN = 50;

/**
 * Stores alerts with the change that caused them, and then hands them to the PushSender. Each is
 * `{ memberId, title, body, data: { type } }`, and may have `at` and `quiet`; `aboutMemberId`, so
 * that it is erased with the member it names; `needsPlaces`; and a `topicId` for `quietenAlerts`.
 */
export async function raiseAlerts(ctx, alerts) {
  if (alerts.length === 0) return;
  const rows = alerts.map((alert) => ({
    aboutMemberId: null,
    topicId: null,
    at: ctx.clock.now(),
    ...alert,
    id: randomUUID(),
    data: JSON.stringify(alert.data),
    needsPlaces: Number(Boolean(alert.needsPlaces)),
    quiet: Number(Boolean(alert.quiet)),
  }));
  await transact(ctx, async (ctx) => {
    const devices = groupBy(
      await listActiveDevices(
        ctx.db,
        rows.map((row) => row.memberId),
      ),
      'memberId',
    );
    const deliveries = rows.flatMap((alert) =>
      (devices.get(alert.memberId) ?? []).map(({ id }) => ({
        deviceId: id,
        alertId: alert.id,
        alert,
      })),
    );
    await insertAlerts(ctx.db, rows);
    await insertDeliveries(ctx.db, deliveries);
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

/** The member's inbox, newest first: all of it, or the newest `limit` alerts. */
export async function readInbox(ctx, memberId, limit) {
  const since = ctx.clock.now() - RETENTION_MS;
  return (await listInbox(ctx.db, memberId, { since, limit })).map(alertView);
}

export async function undeliveredAlerts(ctx, deviceId) {
  const since = ctx.clock.now() - RETENTION_MS;
  return (await listUndelivered(ctx.db, deviceId, { since, limit: ALERTS_PER_CHECK_IN })).map(
    alertView,
  );
}
