import { z } from 'zod';
import { flagField, idField } from '@family/common/inputs';
import { relative, ownChild } from '../services/base/callers.js';
import { changeViewer } from '../services/visibility/sharingControls.js';
import { describeVisibility } from '../services/visibility/visibility.js';

const subjectInput = z.object({ memberId: idField.optional() });
const grantInput = subjectInput.extend({ live: flagField, places: flagField });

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
      about: 'Sets what that viewer sees. A guardian may name a child',
    },
    async ({ caller, params, body }) => {
      await changeViewer(ctx, caller, params.viewerMemberId, body);
      return {};
    },
  );
}
