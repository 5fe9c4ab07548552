import { emailField } from '@family/common/accountInputs';
import { accountWithEmail } from '../services/accounts/accounts.js';
import { eraseAccount } from '../services/family/leaving.js';
import { runWithApp } from './runWithApp.js';

const WITH_FAMILY = '--with-family';

await runWithApp(async (ctx) => {
  const words = process.argv.slice(2);
  const named = words.filter((word) => word !== WITH_FAMILY);
  const { data: email } = emailField.safeParse(named[0]);
  if (!email || named.length > 1) {
    throw new Error(`Usage: npm run remove-account -- name@example.com [${WITH_FAMILY}]`);
  }
  const account = await accountWithEmail(ctx, email);
  await eraseAccount(ctx, account.id, (effects) => {
    if (words.includes(WITH_FAMILY)) return;
    throw new Error(
      `${account.displayName} is the only guardian. ${effects}\nNothing was deleted. Add ${WITH_FAMILY} to go on.`,
    );
  });
  console.log('The account and its data are erased.');
});
