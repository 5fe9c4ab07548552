import { z } from 'zod';
import {
  accountDeletionInput,
  passwordChangeInput,
  signInInput,
  signUpInput,
} from '@family/common/inputs';
import { parse } from '../errors.js';
import { confirmPassword, refresh, setPassword, signIn, signUp } from '../services/accounts.js';
import { deleteAccount } from '../services/departures.js';
import { revokeDevices } from '../services/devices.js';
import { describeCaller } from '../services/families.js';

const refreshInput = z.object({ refreshToken: z.string('Send the refresh token.') });

export default async function accountRoutes(api, { ctx }) {
  api.post('/auth/signup', { config: { access: 'public', limit: 'signUp' } }, ({ body }) =>
    signUp(ctx, parse(signUpInput, body)),
  );

  api.post('/auth/login', { config: { access: 'public', limit: 'signIn' } }, ({ body }) =>
    signIn(ctx, parse(signInInput, body)),
  );

  api.post('/auth/refresh', { config: { access: 'public' } }, ({ body }) =>
    refresh(ctx, parse(refreshInput, body).refreshToken),
  );

  api.post('/auth/logout', { config: { access: 'account' } }, async ({ caller }) => {
    await revokeDevices(ctx, { id: caller.deviceId });
    return {};
  });

  api.post('/auth/password', { config: { access: 'account' } }, async ({ caller, body }) => {
    const { currentPassword, newPassword } = parse(passwordChangeInput, body);
    await confirmPassword(ctx, caller, 'currentPassword', currentPassword);
    await setPassword(ctx, caller.accountId, newPassword, caller.deviceId);
    return {};
  });

  api.get('/me', { config: { access: 'signedIn' } }, ({ caller }) => describeCaller(ctx, caller));

  api.delete('/account', { config: { access: 'account' } }, async ({ caller, body }) => {
    await deleteAccount(ctx, caller, parse(accountDeletionInput, body));
    return {};
  });
}
