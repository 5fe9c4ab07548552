import { familyInput } from '@family/common/inputs';
import { parse } from '../errors.js';
import { createFamily } from '../services/families.js';

export default async function familyRoutes(api, { ctx }) {
  api.post('/families', { config: { access: 'account' } }, ({ caller, body }) =>
    createFamily(ctx, caller, parse(familyInput, body)),
  );
}
