import { z } from 'zod';
import { flagField, idField, latField, lngField, timeField } from '@family/common/inputs';
import { MAX_POINTS_PER_UPLOAD } from '@family/common/limits';
import { createCheckIns } from '../services/location/checkIns.js';
import { assertClockUnchanged } from '../services/location/pointIntake.js';

const batteryField = z
  .number()
  .min(0)
  .max(100)
  .transform(Math.round)
  .nullable()
  .default(null)
  .catch(null);

// Every point passes these two, and compiled they take a sixth of the time.
const compiledObject = (shape) => z.compile(z.object(shape), { strict: true });

const pointInput = compiledObject({
  lat: latField,
  lng: lngField,
  accuracyM: z.number().min(0).nullable().default(null),
  batteryPct: batteryField,
  speedMps: z.number().nullish().catch(null),
  recordedAt: timeField,
});

const checkInInput = compiledObject({
  points: z
    .array(z.unknown(), 'Send a list of points, which may be empty.')
    .max(MAX_POINTS_PER_UPLOAD, `Send at most ${MAX_POINTS_PER_UPLOAD} points at a time.`)
    .describe(`up to ${MAX_POINTS_PER_UPLOAD} locations`)
    // A bad point is dropped alone, so that it never blocks the phone's queue.
    .transform((points) => points.flatMap((point) => pointInput.safeParse(point).data ?? [])),
  sentAt: timeField.nullish(),
  expectedServerTime: timeField.nullish(),
  permission: z
    .enum(['always', 'whileUsing', 'approximate', 'denied', 'servicesOff', 'undetermined'])
    .optional(),
  batteryPct: batteryField,
  placesVersion: z.number().optional(),
  ackAlertIds: z.array(idField).optional(),
  closeConnection: flagField.optional(),
});

export default async function checkInRoutes(api, { ctx }) {
  const checkIn = createCheckIns(ctx);

  api.post(
    '/check-ins',
    {
      access: 'device',
      limit: 'upload',
      body: checkInInput,
      about: '[A check-in reply](api.md#check-ins)',
    },
    ({ caller, body }, reply) => {
      // Closing an idle connection later would wake a resting phone's radio a second time.
      if (body.closeConnection) reply.header('connection', 'close');
      body.deviceId = caller.deviceId;
      body.receivedAt = ctx.clock.now();
      assertClockUnchanged(body);
      return checkIn(body);
    },
  );
}
