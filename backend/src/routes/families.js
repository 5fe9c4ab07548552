import { familyInput } from '@family/common/familyInputs';
import { createFamily } from '../services/family/families.js';

export default async function familyRoutes(api, { ctx }) {
  api.post(
    '/families',
    { access: 'account', body: familyInput, about: '`family`, `member`' },
    ({ caller, body }) => createFamily(ctx, caller, body),
  );
}
