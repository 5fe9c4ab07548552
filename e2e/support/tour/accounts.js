import { PASSWORD } from '../../../backend/test/support/index.js';
import { stop, tap } from './stop.js';

export default function accountsStops({ dana }) {
  return {
    welcome: stop(undefined, '', 'Get started'),
    'sign-in': stop(undefined, 'sign-in', 'Password'),
    recover: { ...stop(undefined, 'recover', 'Reset and sign in'), needsNoData: true },
    settings: stop(dana, 'settings', 'Appearance'),
    password: stop(dana, 'password', 'New password'),
    'recovery-code': { ...stop(dana, 'recovery-code', 'Make a code'), needsNoData: true },
    'recovery-code-made': stop(dana, 'recovery-code', 'Copy code', async (page) => {
      await page.getByLabel('Your password').fill(PASSWORD);
      await tap('Make a code')(page);
    }),
    'delete-account': stop(dana, 'delete-account', 'Your password'),
  };
}
