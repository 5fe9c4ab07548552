import { createGuardian, invite } from '../../../backend/test/support/index.js';
import { stop, tap } from './stop.js';

async function createLink(page) {
  await page.getByRole('radio', { name: 'Guardian' }).click();
  await tap('Create invite link')(page);
}

export default async function familyStops({ backend, dana, newcomer, code }) {
  const guardian = await createGuardian(backend);
  const removed = await invite(backend, guardian, 'teen', 'Ada');
  await guardian.delete(`/members/${removed.id}`);
  return {
    'create-family': stop(newcomer, '', 'Family name'),
    'removed-from-family': {
      ...stop(removed, 'start', 'A guardian removed you'),
      needsNoData: true,
    },
    'invite-joined': stop(dana, `join/${code}`, 'You are already in'),
    invite: stop(newcomer, `join/${code}`, 'Join family'),
    'add-member': stop(dana, 'add-member', 'Birth year'),
    'invite-link': stop(dana, 'add-member', 'Copy', createLink),
    'open-invites': stop(guardian, 'add-member', 'Show link', async (page) => {
      await createLink(page);
      await tap('Close')(page);
    }),
  };
}
