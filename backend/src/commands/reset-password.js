import { emailField } from '@family/common/accountInputs';
import { accountWithEmail } from '../services/accounts/accounts.js';
import { resetPassword } from '../services/accounts/resetPasswords.js';
import { runWithApp } from './runWithApp.js';

await runWithApp(async (ctx) => {
  const { data: email } = emailField.safeParse(process.argv[2]);
  if (!email) throw new Error('Usage: npm run reset-password -- name@example.com');
  const password = await resetPassword(ctx, (await accountWithEmail(ctx, email)).id);
  console.log(`The new password is ${password}`);
  console.log('Every device is signed out. Ask them to change it in Settings.');
});
