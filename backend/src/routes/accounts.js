import { z } from 'zod';
import {
  accountDeletionInput,
  passwordChangeInput,
  signInInput,
  signUpInput,
} from '@family/common/accountInputs';
import {
  confirmPassword,
  refresh,
  setPassword,
  signIn,
  signUp,
} from '../services/accounts/accounts.js';
import { deleteAccount } from '../services/family/leaving.js';
import { revokeDevices } from '../services/accounts/devices.js';
import { describeCaller } from '../services/family/families.js';

const TOKENS = '`accessToken`, `refreshToken`';

export default async function accountRoutes(api, { ctx }) {
  api.post(
    '/auth/signup',
    { access: 'public', limit: 'signUp', body: signUpInput, about: TOKENS },
    ({ body }) => signUp(ctx, body),
  );

  api.post(
    '/auth/login',
    { access: 'public', limit: 'signIn', body: signInInput, about: TOKENS },
    ({ body }) => signIn(ctx, body),
  );

  api.post(
    '/auth/refresh',
    {
      access: 'public',
      body: z.object({ refreshToken: z.string('Send the refresh token.') }),
      about: TOKENS,
    },
    ({ body }) => refresh(ctx, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { access: 'account', about: 'Revokes this device' },
    async ({ caller }) => {
      await revokeDevices(ctx, { id: caller.deviceId });
      return {};
    },
  );

  api.post(
    '/auth/password',
    {
      access: 'account',
      body: passwordChangeInput,
      about: 'Changes it, and revokes the other devices',
    },
    async ({ caller, body }) => {
      await confirmPassword(ctx, caller, 'currentPassword', body.currentPassword);
      await setPassword(ctx, caller.accountId, body.newPassword, caller.deviceId);
      return {};
    },
  );

  api.get(
    '/me',
    { access: 'signedIn', about: '`account`, `device`, `member`, `family`' },
    ({ caller }) => describeCaller(ctx, caller),
  );

  api.delete(
    '/account',
    {
      access: 'account',
      body: accountDeletionInput,
      about: 'Deletes it. 409 `FAMILY_GOES_TOO` until the last guardian confirms',
    },
    async ({ caller, body }) => {
      await deleteAccount(ctx, caller, body);
      return {};
    },
  );
}
