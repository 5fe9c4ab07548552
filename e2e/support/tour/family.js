import { stop, tap } from './stop.js';

export default function familyStops({ dana, newcomer, code }) {
  return {
    'create-family': stop(newcomer, '', 'Family name'),
    invite: stop(newcomer, `join/${code}`, 'Join family'),
    'add-member': stop(dana, 'add-member', 'Birth year'),
    'invite-link': stop(dana, 'add-member', 'Copy', async (page) => {
      await page.getByRole('radio', { name: 'Guardian' }).click();
      await tap('Create invite link')(page);
    }),
  };
}
