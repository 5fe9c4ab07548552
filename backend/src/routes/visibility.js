import { z } from 'zod';
import { flagField, idField, timeField } from '@family/common/inputs';
import { relative, ownChild } from '../services/base/callers.js';
import { changeViewer, setPaused } from '../services/visibility/sharingControls.js';
import { describeVisibility } from '../services/visibility/visibility.js';

const subjectInput = z.object({ memberId: idField.optional() });
const grantInput = subjectInput.extend({ live: flagField, places: flagField }).partial();
const pauseInput = z.object({ paused: flagField, at: timeField.optional() });

export default async function visibilityRoutes(api, { ctx }) {
  api.get(
    '/visibility',
    {
      access: 'member',
      query: subjectInput,
      about:
        '`viewers: [{ memberId, live, places }]`, `shares`, `sharingPaused`. A guardian may name a child',
    },
    async ({ caller, query }) => {
      const { memberId = caller.memberId } = query;
      const find = memberId === caller.memberId ? relative : ownChild;
      return describeVisibility(ctx, await find(ctx, caller, memberId));
    },
  );

  api.put(
    '/visibility/:viewerMemberId',
    {
      access: 'member',
      body: grantInput,
      about: 'Sets the switches that are given for that viewer. A guardian may name a child',
    },
    async ({ caller, params, body }) => {
      await changeViewer(ctx, caller, params.viewerMemberId, body);
      return {};
    },
  );

  api.put(
    '/members/:id/pause',
    {
      access: 'member',
      body: pauseInput,
      about: 'Pauses or resumes sharing, from now or from an earlier `at`',
    },
    async ({ caller, params, body }) => {
      await setPaused(ctx, caller, params.id, body);
      return {};
    },
  );
}
