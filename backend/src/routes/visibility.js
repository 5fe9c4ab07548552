import { z } from 'zod';
import { flagField, idField } from '@family/common/inputs';
import { parse } from '../errors.js';
import { relative, ward } from '../services/callers.js';
import { changeViewer } from '../services/sharingControls.js';
import { describeVisibility } from '../services/visibility.js';

const subjectInput = z.object({ memberId: idField.optional() });
const grantInput = subjectInput.extend({ live: flagField, places: flagField });
const asMember = { config: { access: 'member' } };

export default async function visibilityRoutes(api, { ctx }) {
  api.get('/visibility', asMember, async ({ caller, query }) => {
    const { memberId = caller.memberId } = parse(subjectInput, query);
    const find = memberId === caller.memberId ? relative : ward;
    return describeVisibility(ctx, await find(ctx, caller, memberId));
  });

  api.put('/visibility/:viewerMemberId', asMember, async ({ caller, params, body }) => {
    await changeViewer(ctx, caller, params.viewerMemberId, parse(grantInput, body));
    return {};
  });
}
