import { sendPage } from '../pages/html.js';
import { privacyPage } from '../pages/privacyPage.js';
import { returnPage } from '../pages/returnPage.js';
import { followReturnPage } from '../services/consent/consentWatch.js';

export default async function consentPageRoutes(api, { ctx }) {
  api.get(
    '/privacy',
    { access: 'public', about: 'The privacy policy, as a page' },
    async (request, reply) => sendPage(reply, privacyPage(ctx.settings.operator)),
  );

  api.get(
    '/consent-return/:id',
    {
      access: 'public',
      about:
        'The page that the processor returns to. It closes a popup, or opens `familycarpool://consent-return`',
    },
    async ({ params }, reply) => {
      // The way back to the app must not wait on the processor.
      ctx.background.run('Following a return', () => followReturnPage(ctx, params.id));
      // Under any other policy a popup that arrives from another site loses its opener.
      return sendPage(reply.header('cross-origin-opener-policy', 'unsafe-none'), returnPage);
    },
  );
}
