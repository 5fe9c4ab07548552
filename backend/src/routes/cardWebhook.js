import { followWebhook } from '../services/consentWatch.js';

export default async function cardWebhookRoutes(api, { ctx }) {
  // The signature covers the body's exact bytes. These parsers apply to this file's route alone.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  api.post('/webhooks/stripe', { config: { access: 'public' } }, async ({ body, headers }) => {
    await followWebhook(ctx, body ?? '', headers['stripe-signature']);
    return {};
  });
}
