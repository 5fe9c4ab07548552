import { z } from 'zod';
import {
  accountDeletionInput,
  passwordChangeInput,
  passwordInput,
  recoveryInput,
  signInInput,
  signUpInput,
} from '@family/common/accountInputs';
import { textField } from '@family/common/inputs';
import { clientAddress } from '../http/clients.js';
import { signIn, signUp } from '../services/accounts/accounts.js';
import { revokeDevices } from '../services/accounts/devices.js';
import { changePassword } from '../services/accounts/passwords.js';
import { makeRecoveryCode, recoverAccount } from '../services/accounts/recovery.js';
import { refresh, signOutByKey } from '../services/accounts/signIns.js';
import { describeCaller } from '../services/family/families.js';
import { deleteAccount } from '../services/family/leaving.js';

const TOKENS = '`accessToken`, `refreshToken`';

const withAddress = (request) => ({ ...request.body, address: clientAddress(request) });

export default async function accountRoutes(api, { ctx }) {
  api.get(
    '/server',
    { access: 'public', about: '`signUps` (open or invite), and the `operator` or null' },
    async () => {
      const { name = null, email = null, phone = null } = ctx.settings.operator;
      const isNamed = name ?? email ?? phone;
      return { signUps: ctx.settings.signUps, operator: isNamed && { name, email, phone } };
    },
  );

  api.post(
    '/auth/signup',
    {
      access: 'public',
      limit: 'signUp',
      body: signUpInput,
      about: `${TOKENS}. 403 \`INVITE_REQUIRED\` where a live invite is needed`,
    },
    (request) => signUp(ctx, withAddress(request)),
  );

  api.post('/auth/login', { access: 'public', body: signInInput, about: TOKENS }, (request) =>
    signIn(ctx, withAddress(request)),
  );

  api.post(
    '/auth/refresh',
    {
      access: 'public',
      body: z.object({ refreshToken: z.string('Send the refresh token.') }),
      about: TOKENS,
    },
    (request) => refresh(ctx, withAddress(request)),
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
    '/auth/late-logout',
    {
      access: 'public',
      body: z.object({ signOutKey: textField(1, 200, 'Send the sign-out key.') }),
      about: 'Revokes the device that `GET /me` gave this key to',
    },
    async ({ body }) => {
      await signOutByKey(ctx, body.signOutKey);
      return {};
    },
  );

  api.post(
    '/auth/password',
    {
      access: 'account',
      body: passwordChangeInput,
      about: 'Changes it, revokes the other devices and cancels the recovery code',
    },
    async ({ caller, body }) => {
      await changePassword(ctx, caller, body);
      return {};
    },
  );

  api.post(
    '/auth/recovery-code',
    { access: 'account', body: passwordInput, about: 'A new `recoveryCode`, in place of the last' },
    async ({ caller, body }) => ({
      recoveryCode: await makeRecoveryCode(ctx, caller, body.password),
    }),
  );

  api.post(
    '/auth/recover',
    {
      access: 'public',
      body: recoveryInput,
      about: `Sets the password, and revokes every other device. ${TOKENS}`,
    },
    (request) => recoverAccount(ctx, withAddress(request)),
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
