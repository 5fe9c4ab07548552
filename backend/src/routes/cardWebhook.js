import { followWebhook } from '../services/consent/consentWatch.js';

export default async function cardWebhookRoutes(api, { ctx }) {
  // The signature covers the body's exact bytes. These parsers apply to this file's route alone.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  api.post(
    '/webhooks/stripe',
    {
      access: 'public',
      about:
        "Takes the processor's signed event. 400 `BAD_SIGNATURE` if the signature is wrong or over 5 minutes old",
    },
    async ({ body, headers }) => {
      await followWebhook(ctx, body ?? '', headers['stripe-signature']);
      return {};
    },
  );
}
