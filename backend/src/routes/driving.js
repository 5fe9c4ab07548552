import {
  claimInput,
  claimsInput,
  doneInput,
  markInput,
  stopInput,
} from '@family/common/drivingInputs';
import { readAgenda, readLeg, readOwnDrives } from '../services/driving/agenda.js';
import { claimLeg, claimLegs, releaseLeg } from '../services/driving/claims.js';
import { describeStops } from '../services/driving/driverStops.js';
import { legEta } from '../services/driving/legEta.js';
import { finishLeg, markRider } from '../services/driving/marks.js';
import { readOwnStop, readOwnStops, setOwnStop } from '../services/driving/stops.js';

export default async function drivingRoutes(api, { ctx }) {
  api.get(
    '/agenda',
    {
      access: 'member',
      about:
        "The next 7 days' `legs` that the family drives or rides, each with `carpoolName` and `timeZone`. `hasMore` is true past 200",
    },
    ({ caller }) => readAgenda(ctx, caller),
  );

  api.get(
    '/drives',
    { access: 'member', about: "The caller's own coming `drives`, in every carpool" },
    async ({ caller }) => ({ drives: await readOwnDrives(ctx, caller) }),
  );

  api.get(
    '/legs/:id',
    { access: 'member', about: '`leg`, with `carpoolName` and `timeZone`' },
    async ({ caller, params }) => ({ leg: await readLeg(ctx, caller, params.id) }),
  );

  api.post(
    '/legs/:id/claim',
    {
      access: 'member',
      body: claimInput,
      about:
        '`leg`. Send the times that the driver saw. 409 `LEG_TAKEN`, `LEG_MOVED`, `LEG_OVER`, `LEG_CANCELLED` or `TOO_MANY_DRIVES`',
    },
    async ({ caller, params, body }) => ({ leg: await claimLeg(ctx, caller, params.id, body) }),
  );

  api.post(
    '/carpools/:id/claims',
    {
      access: 'member',
      body: claimsInput,
      about:
        'Claims several legs. Gives the ids `claimed`, and `refused: [{ legId, code, error }]`',
    },
    ({ caller, params, body }) => claimLegs(ctx, caller, params.id, body.legs),
  );

  api.post(
    '/legs/:id/release',
    { access: 'member', about: '`leg`' },
    async ({ caller, params }) => ({ leg: await releaseLeg(ctx, caller, params.id) }),
  );

  api.post(
    '/legs/:id/done',
    { access: 'member', body: doneInput, about: '`leg`' },
    async ({ caller, params, body }) => ({ leg: await finishLeg(ctx, caller, params.id, body) }),
  );

  api.put(
    '/legs/:id/riders/:memberId/state',
    {
      access: 'member',
      body: markInput,
      about: '`leg`. For its driver. 409 `LEG_NOT_STARTED`, or `LEG_OVER` if `at` is after its end',
    },
    async ({ caller, params, body }) => ({
      leg: await markRider(ctx, caller, params.id, params.memberId, body),
    }),
  );

  api.get(
    '/legs/:id/eta',
    {
      access: 'member',
      about: '`eta: { etaSec, approximate, target }` and its `place`, or null with a `reason`',
    },
    ({ caller, params }) => legEta(ctx, caller, params.id),
  );

  api.get(
    '/legs/:id/stops',
    {
      access: 'member',
      about:
        'For its driver: `stops` in driving order, `ridersWithoutStop`, `destination`, `leaveBy`, `leaveFrom` and `approximate`',
    },
    ({ caller, params }) => describeStops(ctx, caller, params.id),
  );

  api.get(
    '/stops',
    { access: 'member', about: "The family's own `stops: [{ carpoolId, carpoolName, label }]`" },
    async ({ caller }) => ({ stops: await readOwnStops(ctx, caller) }),
  );

  api.get(
    '/carpools/:id/stop',
    { access: 'member', about: "The family's own `stop`, or null" },
    async ({ caller, params }) => ({ stop: await readOwnStop(ctx, caller, params.id) }),
  );

  api.put(
    '/carpools/:id/stop',
    { access: 'member', body: stopInput, about: "Sets the family's `stop`" },
    async ({ caller, params, body }) => {
      await setOwnStop(ctx, caller, params.id, body);
      return { stop: body };
    },
  );

  api.delete(
    '/carpools/:id/stop',
    { access: 'member', about: "Removes the family's stop" },
    async ({ caller, params }) => {
      await setOwnStop(ctx, caller, params.id, null);
      return {};
    },
  );
}
